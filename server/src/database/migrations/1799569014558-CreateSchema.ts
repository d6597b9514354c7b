import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799569014558 implements MigrationInterface {
  name = 'CreateSchema1799569014558';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "customer" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                CONSTRAINT "PK_a7a13f4cacb744524e44dfdad32" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "site" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "customer_id" uuid NOT NULL,
                "name" text NOT NULL,
                "branch_code" text NOT NULL,
                CONSTRAINT "site_id_customer_key" UNIQUE ("id", "customer_id"),
                CONSTRAINT "PK_635c0eeabda8862d5b0237b42b4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "room" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "customer_id" uuid NOT NULL,
                "site_id" uuid NOT NULL,
                "name" text NOT NULL,
                "type" text NOT NULL,
                CONSTRAINT "room_id_customer_key" UNIQUE ("id", "customer_id"),
                CONSTRAINT "PK_c6d46db005d623e691b2fbcba23" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "subscription" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "customer_id" uuid NOT NULL,
                "plan" text NOT NULL,
                "start_date" date NOT NULL,
                "end_date" date NOT NULL,
                CONSTRAINT "subscription_id_customer_key" UNIQUE ("id", "customer_id"),
                CONSTRAINT "subscription_period_check" CHECK (start_date <= end_date),
                CONSTRAINT "PK_8c3e00ebd02103caa1174cd5d9d" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sensor" (
                "temp_min" double precision NOT NULL,
                "temp_max" double precision NOT NULL,
                "hum_min" double precision,
                "hum_max" double precision,
                "caution_margin" double precision NOT NULL,
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "customer_id" uuid NOT NULL,
                "room_id" uuid NOT NULL,
                "subscription_id" uuid NOT NULL,
                "name" text NOT NULL,
                "imei" text NOT NULL,
                "model" text NOT NULL,
                "device_key_hash" text NOT NULL,
                "offline_after_min" integer NOT NULL,
                "alarm_delay_min" integer NOT NULL,
                "retired_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "sensor_limits_check" CHECK (
                    temp_min < temp_max
                    AND hum_min < hum_max
                ),
                CONSTRAINT "sensor_imei_check" CHECK (imei ~ '^[0-9]{15}$'),
                CONSTRAINT "PK_ccc38b9aa8b3e198b6503d5eee9" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "sensor_subscription_index" ON "sensor" ("subscription_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "sensor_room_index" ON "sensor" ("room_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "sensor_device_key_hash_key" ON "sensor" ("device_key_hash")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "sensor_imei_in_service_key" ON "sensor" ("imei")
            WHERE retired_at IS NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "app_user" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "display_name" text NOT NULL,
                "role" text NOT NULL,
                "customer_id" uuid,
                "scope_site_ids" uuid array NOT NULL,
                "scope_room_ids" uuid array NOT NULL,
                "locale" text NOT NULL,
                "password_hash" text,
                "disabled_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "app_user_customer_check" CHECK ((role = 'owner') = (customer_id IS NULL)),
                CONSTRAINT "PK_22a5c4a3d9b2fb8e4e73fc4ada1" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "app_user_customer_index" ON "app_user" ("customer_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "app_user_email_key" ON "app_user" ("email")
        `);
    await queryRunner.query(`
            CREATE TABLE "alert" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sensor_id" uuid NOT NULL,
                "severity" text NOT NULL,
                "metric" text NOT NULL,
                "status" text NOT NULL,
                "direction" text,
                "value" double precision,
                "peak_value" double precision,
                "threshold" double precision,
                "last_reading_at" TIMESTAMP WITH TIME ZONE,
                "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "ended_at" TIMESTAMP WITH TIME ZONE,
                "end_reason" text,
                "raised_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "notified_at" TIMESTAMP WITH TIME ZONE,
                "acknowledged_by" uuid,
                "acknowledged_at" TIMESTAMP WITH TIME ZONE,
                "resolved_by" uuid,
                "resolved_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_ad91cad659a3536465d564a4b2f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "alert_sensor_index" ON "alert" ("sensor_id", "started_at")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "alert_ongoing_key" ON "alert" ("sensor_id", "metric", "severity")
            WHERE ended_at IS NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "alert_action" (
                "id" uuid NOT NULL,
                "alert_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "note" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "received_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_5c1ececc33d77181e8ff3a10b28" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "alert_action_alert_index" ON "alert_action" ("alert_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "alert_event" (
                "id" BIGSERIAL NOT NULL,
                "alert_id" uuid NOT NULL,
                "type" text NOT NULL,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_1c7366edb86d2fff4713e74c6eb" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "alert_event_alert_index" ON "alert_event" ("alert_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "device" (
                "token" text NOT NULL,
                "user_id" uuid NOT NULL,
                "platform" text NOT NULL,
                "locale" text NOT NULL,
                "time_zone" text NOT NULL,
                "allows_critical_alerts" boolean NOT NULL,
                "apns_environment" text NOT NULL,
                "registered_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6182945bab989e0c4a2218e4993" PRIMARY KEY ("token")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "device_user_index" ON "device" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "mute" (
                "id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "starts_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "ends_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_35784f3fa6b4281e0fb16d6d7fc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "mute_user_index" ON "mute" ("user_id", "ends_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "reading" (
                "sensor_id" uuid NOT NULL,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "temperature" double precision NOT NULL,
                "humidity" double precision,
                "battery" smallint,
                "signal" smallint,
                CONSTRAINT "reading_pkey" PRIMARY KEY ("sensor_id", "at") INCLUDE ("temperature", "humidity")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "rejected_reading" (
                "id" BIGSERIAL NOT NULL,
                "sensor_id" uuid NOT NULL,
                "received_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "reason" text NOT NULL,
                "payload" text NOT NULL,
                CONSTRAINT "PK_f9347d78748d5a1f57a62ad4be4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "rejected_reading_sensor_index" ON "rejected_reading" ("sensor_id", "received_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "sensor_limit" (
                "temp_min" double precision NOT NULL,
                "temp_max" double precision NOT NULL,
                "hum_min" double precision,
                "hum_max" double precision,
                "caution_margin" double precision NOT NULL,
                "sensor_id" uuid NOT NULL,
                "valid_from" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_b45ca7f833d2ea79953b00c0d57" PRIMARY KEY ("sensor_id", "valid_from")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sensor_status" (
                "sensor_id" uuid NOT NULL,
                "temperature" double precision,
                "humidity" double precision,
                "battery" smallint,
                "signal" smallint,
                "last_reading_at" TIMESTAMP WITH TIME ZONE,
                "reading_state" text,
                "first_seen_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_3eb16d80ed7fc1cbfea81957ddd" PRIMARY KEY ("sensor_id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "site"
            ADD CONSTRAINT "site_customer_fkey" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "room"
            ADD CONSTRAINT "room_site_fkey" FOREIGN KEY ("site_id", "customer_id") REFERENCES "site"("id", "customer_id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "subscription"
            ADD CONSTRAINT "subscription_customer_fkey" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor"
            ADD CONSTRAINT "sensor_subscription_fkey" FOREIGN KEY ("subscription_id", "customer_id") REFERENCES "subscription"("id", "customer_id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor"
            ADD CONSTRAINT "sensor_room_fkey" FOREIGN KEY ("room_id", "customer_id") REFERENCES "room"("id", "customer_id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "app_user"
            ADD CONSTRAINT "app_user_customer_fkey" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD CONSTRAINT "alert_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD CONSTRAINT "alert_acknowledged_by_fkey" FOREIGN KEY ("acknowledged_by") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD CONSTRAINT "alert_resolved_by_fkey" FOREIGN KEY ("resolved_by") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_action"
            ADD CONSTRAINT "alert_action_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_action"
            ADD CONSTRAINT "alert_action_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_event"
            ADD CONSTRAINT "alert_event_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "device"
            ADD CONSTRAINT "device_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "mute"
            ADD CONSTRAINT "mute_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "rejected_reading"
            ADD CONSTRAINT "rejected_reading_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_limit"
            ADD CONSTRAINT "sensor_limit_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_status"
            ADD CONSTRAINT "sensor_status_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "sensor_status" DROP CONSTRAINT "sensor_status_sensor_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor_limit" DROP CONSTRAINT "sensor_limit_sensor_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "rejected_reading" DROP CONSTRAINT "rejected_reading_sensor_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "mute" DROP CONSTRAINT "mute_user_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "device" DROP CONSTRAINT "device_user_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_event" DROP CONSTRAINT "alert_event_alert_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_action" DROP CONSTRAINT "alert_action_user_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert_action" DROP CONSTRAINT "alert_action_alert_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP CONSTRAINT "alert_resolved_by_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP CONSTRAINT "alert_acknowledged_by_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP CONSTRAINT "alert_sensor_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "app_user" DROP CONSTRAINT "app_user_customer_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor" DROP CONSTRAINT "sensor_room_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "sensor" DROP CONSTRAINT "sensor_subscription_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "subscription" DROP CONSTRAINT "subscription_customer_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "room" DROP CONSTRAINT "room_site_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "site" DROP CONSTRAINT "site_customer_fkey"
        `);
    await queryRunner.query(`
            DROP TABLE "sensor_status"
        `);
    await queryRunner.query(`
            DROP TABLE "sensor_limit"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."rejected_reading_sensor_index"
        `);
    await queryRunner.query(`
            DROP TABLE "rejected_reading"
        `);
    await queryRunner.query(`
            DROP TABLE "reading"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."mute_user_index"
        `);
    await queryRunner.query(`
            DROP TABLE "mute"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."device_user_index"
        `);
    await queryRunner.query(`
            DROP TABLE "device"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."alert_event_alert_index"
        `);
    await queryRunner.query(`
            DROP TABLE "alert_event"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."alert_action_alert_index"
        `);
    await queryRunner.query(`
            DROP TABLE "alert_action"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."alert_ongoing_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."alert_sensor_index"
        `);
    await queryRunner.query(`
            DROP TABLE "alert"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."app_user_email_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."app_user_customer_index"
        `);
    await queryRunner.query(`
            DROP TABLE "app_user"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sensor_imei_in_service_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sensor_device_key_hash_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sensor_room_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sensor_subscription_index"
        `);
    await queryRunner.query(`
            DROP TABLE "sensor"
        `);
    await queryRunner.query(`
            DROP TABLE "subscription"
        `);
    await queryRunner.query(`
            DROP TABLE "room"
        `);
    await queryRunner.query(`
            DROP TABLE "site"
        `);
    await queryRunner.query(`
            DROP TABLE "customer"
        `);
  }
}
