import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDeliveryTables1799569709203 implements MigrationInterface {
  name = 'CreateDeliveryTables1799569709203';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "delivery_attempt" (
                "id" BIGSERIAL NOT NULL,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "queue_name" text NOT NULL,
                "reason" text NOT NULL,
                "alert_id" uuid,
                "user_id" uuid NOT NULL,
                "device_token" text,
                "repeat_index" smallint,
                "attempt_number" integer NOT NULL,
                "status" text NOT NULL,
                "detail" text,
                CONSTRAINT "PK_a43b0e18756fc86d042eeef093b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "delivery_attempt_at_index" ON "delivery_attempt" ("at")
        `);
    await queryRunner.query(`
            CREATE INDEX "delivery_attempt_alert_index" ON "delivery_attempt" ("alert_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "escalation" (
                "alert_id" uuid NOT NULL,
                "emailed_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_fa34229c9f2de37a222dce3fd66" PRIMARY KEY ("alert_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "opened_alarm" (
                "alert_id" uuid NOT NULL,
                "device_token" text NOT NULL,
                "opened_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_169ce2559c49f7ee00196f561d6" PRIMARY KEY ("alert_id", "device_token")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "device"
            ADD "test_alarm_at" TIMESTAMP WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "escalation"
            ADD CONSTRAINT "escalation_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "opened_alarm"
            ADD CONSTRAINT "opened_alarm_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            CREATE FUNCTION reject_alert_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
            END
            $$;
            CREATE TRIGGER alert_action_append_only BEFORE UPDATE OR DELETE ON alert_action
            FOR EACH ROW EXECUTE FUNCTION reject_alert_history_change();
            CREATE TRIGGER alert_event_append_only BEFORE UPDATE OR DELETE ON alert_event
            FOR EACH ROW EXECUTE FUNCTION reject_alert_history_change()
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP FUNCTION reject_alert_history_change CASCADE');
    await queryRunner.query(`
            ALTER TABLE "opened_alarm" DROP CONSTRAINT "opened_alarm_alert_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "escalation" DROP CONSTRAINT "escalation_alert_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "device" DROP COLUMN "test_alarm_at"
        `);
    await queryRunner.query(`
            DROP TABLE "opened_alarm"
        `);
    await queryRunner.query(`
            DROP TABLE "escalation"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."delivery_attempt_alert_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."delivery_attempt_at_index"
        `);
    await queryRunner.query(`
            DROP TABLE "delivery_attempt"
        `);
  }
}
