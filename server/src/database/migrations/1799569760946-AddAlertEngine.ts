import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddAlertEngine1799569760946 implements MigrationInterface {
  name = 'AddAlertEngine1799569760946';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "offline_check" (
                "id" integer NOT NULL,
                "last_run_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "outage_ms" double precision NOT NULL,
                "outage_ended_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "offline_check_id_check" CHECK (id = 1),
                CONSTRAINT "PK_355746ad73fa4f8efecab1acb45" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD "last_breach_at" TIMESTAMP WITH TIME ZONE NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD "recovering_since" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD "normal_since" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status"
            ADD "last_humidity_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status"
            ADD "humidity_missing_since" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status"
            ADD "limits_changed_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status"
            ADD "past_alarm_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            CREATE INDEX "alert_unresolved_index" ON "alert" ("sensor_id")
            WHERE status <> 'resolved'
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."alert_unresolved_index"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status" DROP COLUMN "past_alarm_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status" DROP COLUMN "limits_changed_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status" DROP COLUMN "humidity_missing_since"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status" DROP COLUMN "last_humidity_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP COLUMN "normal_since"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP COLUMN "recovering_since"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP COLUMN "last_breach_at"
        `);
    await queryRunner.query(`
            DROP TABLE "offline_check"
        `);
  }
}
