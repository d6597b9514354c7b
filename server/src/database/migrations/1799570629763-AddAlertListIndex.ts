import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddAlertListIndex1799570629763 implements MigrationInterface {
  name = 'AddAlertListIndex1799570629763';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "alert_list_index" ON "alert" (
                "started_at",
                "id",
                "sensor_id",
                "status",
                "severity",
                "ended_at"
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."alert_list_index"
        `);
  }
}
