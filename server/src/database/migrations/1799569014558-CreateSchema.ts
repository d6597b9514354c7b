import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799569014558 implements MigrationInterface {
  name = 'CreateSchema1799569014558';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "customer" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "name" text NOT NULL,
        CONSTRAINT "PK_a7a13f4cacb744524e44dfdad32" PRIMARY KEY ("id")
      );
    `);

    await queryRunner.query(`
      CREATE TABLE "site" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "customer_id" uuid NOT NULL,
        "name" text NOT NULL,
        "branch_code" text NOT NULL,
        CONSTRAINT "site_id_customer_key" UNIQUE ("id", "customer_id"),
        CONSTRAINT "PK_635c0eeabda8862d5b0237b42b4" PRIMARY KEY ("id"),
        CONSTRAINT "site_customer_fkey" FOREIGN KEY ("customer_id") REFERENCES "customer"("id")
      );
    `);

    await queryRunner.query(`
      CREATE TABLE "room" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "customer_id" uuid NOT NULL,
        "site_id" uuid NOT NULL,
        "name" text NOT NULL,
        "type" text NOT NULL,
        CONSTRAINT "room_id_customer_key" UNIQUE ("id", "customer_id"),
        CONSTRAINT "PK_c6d46db005d623e691b2fbcba23" PRIMARY KEY ("id"),
        CONSTRAINT "room_site_fkey"
          FOREIGN KEY ("site_id", "customer_id") REFERENCES "site"("id","customer_id")
      );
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
        CONSTRAINT "PK_8c3e00ebd02103caa1174cd5d9d" PRIMARY KEY ("id"),
        CONSTRAINT "subscription_customer_fkey"
          FOREIGN KEY ("customer_id") REFERENCES "customer"("id")
      );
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
        "retired_at" timestamptz,
        CONSTRAINT "sensor_limits_check" CHECK (temp_min < temp_max AND hum_min < hum_max),
        CONSTRAINT "sensor_imei_check" CHECK (imei ~ '^[0-9]{15}$'),
        CONSTRAINT "PK_ccc38b9aa8b3e198b6503d5eee9" PRIMARY KEY ("id"),
        CONSTRAINT "sensor_subscription_fkey"
          FOREIGN KEY ("subscription_id", "customer_id") REFERENCES "subscription"("id","customer_id"),
        CONSTRAINT "sensor_room_fkey"
          FOREIGN KEY ("room_id", "customer_id") REFERENCES "room"("id","customer_id")
      );
      CREATE INDEX "sensor_subscription_index" ON "sensor" ("subscription_id");
      CREATE INDEX "sensor_room_index" ON "sensor" ("room_id");
      CREATE UNIQUE INDEX "sensor_device_key_hash_key" ON "sensor" ("device_key_hash");
      CREATE UNIQUE INDEX "sensor_imei_in_service_key"
        ON "sensor" ("imei") WHERE retired_at IS NULL;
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
        "disabled_at" timestamptz,
        CONSTRAINT "app_user_customer_check" CHECK ((role = 'owner') = (customer_id IS NULL)),
        CONSTRAINT "PK_22a5c4a3d9b2fb8e4e73fc4ada1" PRIMARY KEY ("id"),
        CONSTRAINT "app_user_customer_fkey" FOREIGN KEY ("customer_id") REFERENCES "customer"("id")
      );
      CREATE INDEX "app_user_customer_index" ON "app_user" ("customer_id");
      CREATE UNIQUE INDEX "app_user_email_key" ON "app_user" ("email");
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
        "last_reading_at" timestamptz,
        "started_at" timestamptz NOT NULL,
        "ended_at" timestamptz,
        "end_reason" text,
        "raised_at" timestamptz NOT NULL,
        "notified_at" timestamptz,
        "acknowledged_by" uuid,
        "acknowledged_at" timestamptz,
        "resolved_by" uuid,
        "resolved_at" timestamptz,
        "last_breach_at" timestamptz NOT NULL,
        "recovering_since" timestamptz,
        "normal_since" timestamptz,
        CONSTRAINT "PK_ad91cad659a3536465d564a4b2f" PRIMARY KEY ("id"),
        CONSTRAINT "alert_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id"),
        CONSTRAINT "alert_acknowledged_by_fkey"
          FOREIGN KEY ("acknowledged_by") REFERENCES "app_user"("id"),
        CONSTRAINT "alert_resolved_by_fkey" FOREIGN KEY ("resolved_by") REFERENCES "app_user"("id")
      );
      CREATE INDEX "alert_unresolved_index" ON "alert" ("sensor_id") WHERE status <> 'resolved';
      CREATE INDEX "alert_list_index"
        ON "alert" ("started_at", "id", "sensor_id", "status", "severity", "ended_at");
      CREATE INDEX "alert_count_index" ON "alert" ("sensor_id", "status", "severity");
      CREATE INDEX "alert_sensor_index" ON "alert" ("sensor_id", "started_at");
      CREATE UNIQUE INDEX "alert_ongoing_key"
        ON "alert" ("sensor_id", "metric", "severity") WHERE ended_at IS NULL;
    `);

    await queryRunner.query(`
      CREATE TABLE "alert_action" (
        "id" uuid NOT NULL,
        "alert_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "note" text NOT NULL,
        "created_at" timestamptz NOT NULL,
        "received_at" timestamptz NOT NULL,
        CONSTRAINT "PK_5c1ececc33d77181e8ff3a10b28" PRIMARY KEY ("id"),
        CONSTRAINT "alert_action_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id"),
        CONSTRAINT "alert_action_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id")
      );
      CREATE INDEX "alert_action_alert_index" ON "alert_action" ("alert_id");
    `);

    await queryRunner.query(`
      CREATE TABLE "alert_event" (
        "id" BIGSERIAL NOT NULL,
        "alert_id" uuid NOT NULL,
        "type" text NOT NULL,
        "at" timestamptz NOT NULL,
        CONSTRAINT "PK_1c7366edb86d2fff4713e74c6eb" PRIMARY KEY ("id"),
        CONSTRAINT "alert_event_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id")
      );
      CREATE INDEX "alert_event_alert_index" ON "alert_event" ("alert_id");
    `);

    await queryRunner.query(`
      CREATE TABLE "audit_entry" (
        "id" integer GENERATED ALWAYS AS IDENTITY NOT NULL,
        "at" timestamptz NOT NULL,
        "actor" text NOT NULL,
        "subject_type" text NOT NULL,
        "subject_id" uuid NOT NULL,
        "action" text NOT NULL,
        "old_values" jsonb,
        "new_values" jsonb NOT NULL,
        CONSTRAINT "PK_58a130a4b9da189f46ba2a01801" PRIMARY KEY ("id")
      );
      CREATE INDEX "audit_entry_subject_index" ON "audit_entry" ("subject_id");
    `);

    await queryRunner.query(`
      CREATE TABLE "password_link" (
        "token_hash" text NOT NULL,
        "user_id" uuid NOT NULL,
        "purpose" text NOT NULL,
        "expires_at" timestamptz NOT NULL,
        CONSTRAINT "PK_4a4693841ce8fe093be9f13148d" PRIMARY KEY ("token_hash"),
        CONSTRAINT "password_link_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id")
      );
      CREATE INDEX "password_link_user_index" ON "password_link" ("user_id");
    `);

    // rate-limiter-flexible inserts by position, so the column order is fixed.
    await queryRunner.query(`
      CREATE TABLE "rate_limit" (
        "key" character varying(255) NOT NULL,
        "points" integer NOT NULL DEFAULT '0',
        "expire" bigint,
        CONSTRAINT "PK_e6c0c0608decdf78e4d4b263397" PRIMARY KEY ("key")
      );
    `);

    await queryRunner.query(`
      CREATE TABLE "session" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "token_hash" text NOT NULL,
        "previous_token_hash" text,
        "expires_at" timestamptz NOT NULL,
        CONSTRAINT "PK_f55da76ac1c3ac420f444d2ff11" PRIMARY KEY ("id"),
        CONSTRAINT "session_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id")
      );
      CREATE INDEX "session_user_index" ON "session" ("user_id");
    `);

    await queryRunner.query(`
      CREATE TABLE "delivery_attempt" (
        "id" BIGSERIAL NOT NULL,
        "at" timestamptz NOT NULL,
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
      );
      CREATE INDEX "delivery_attempt_at_index" ON "delivery_attempt" ("at");
      CREATE INDEX "delivery_attempt_alert_index" ON "delivery_attempt" ("alert_id");
    `);

    await queryRunner.query(`
      CREATE TABLE "escalation" (
        "alert_id" uuid NOT NULL,
        "emailed_at" timestamptz,
        CONSTRAINT "PK_fa34229c9f2de37a222dce3fd66" PRIMARY KEY ("alert_id"),
        CONSTRAINT "escalation_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id")
      );
    `);

    await queryRunner.query(`
      CREATE TABLE "opened_alarm" (
        "alert_id" uuid NOT NULL,
        "device_token" text NOT NULL,
        "opened_at" timestamptz NOT NULL,
        CONSTRAINT "PK_169ce2559c49f7ee00196f561d6" PRIMARY KEY ("alert_id", "device_token"),
        CONSTRAINT "opened_alarm_alert_fkey" FOREIGN KEY ("alert_id") REFERENCES "alert"("id")
      );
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
        "registered_at" timestamptz NOT NULL,
        "test_alarm_at" timestamptz,
        CONSTRAINT "PK_6182945bab989e0c4a2218e4993" PRIMARY KEY ("token"),
        CONSTRAINT "device_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id")
      );
      CREATE INDEX "device_user_index" ON "device" ("user_id");
    `);

    await queryRunner.query(`
      CREATE TABLE "mute" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "starts_at" timestamptz NOT NULL,
        "ends_at" timestamptz NOT NULL,
        CONSTRAINT "PK_35784f3fa6b4281e0fb16d6d7fc" PRIMARY KEY ("id"),
        CONSTRAINT "mute_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id")
      );
      CREATE INDEX "mute_user_index" ON "mute" ("user_id", "ends_at");
    `);

    await queryRunner.query(`
      CREATE TABLE "offline_check" (
        "id" integer NOT NULL,
        "last_run_at" timestamptz NOT NULL,
        "outage_ms" double precision NOT NULL,
        "outage_ended_at" timestamptz NOT NULL,
        CONSTRAINT "offline_check_id_check" CHECK (id = 1),
        CONSTRAINT "PK_355746ad73fa4f8efecab1acb45" PRIMARY KEY ("id")
      );
    `);

    // INCLUDE is not in the entity. It lets history read only the index.
    await queryRunner.query(`
      CREATE TABLE "reading" (
        "sensor_id" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "temperature" double precision NOT NULL,
        "humidity" double precision,
        "battery" smallint,
        "signal" smallint,
        CONSTRAINT "reading_pkey" PRIMARY KEY ("sensor_id", "at")
          INCLUDE ("temperature", "humidity")
      );
    `);

    await queryRunner.query(`
      CREATE TABLE "rejected_reading" (
        "id" BIGSERIAL NOT NULL,
        "sensor_id" uuid NOT NULL,
        "received_at" timestamptz NOT NULL,
        "reason" text NOT NULL,
        "payload" text NOT NULL,
        CONSTRAINT "PK_f9347d78748d5a1f57a62ad4be4" PRIMARY KEY ("id"),
        CONSTRAINT "rejected_reading_sensor_fkey"
          FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id")
      );
      CREATE INDEX "rejected_reading_sensor_index"
        ON "rejected_reading" ("sensor_id", "received_at");
    `);

    await queryRunner.query(`
      CREATE TABLE "sensor_limit" (
        "temp_min" double precision NOT NULL,
        "temp_max" double precision NOT NULL,
        "hum_min" double precision,
        "hum_max" double precision,
        "caution_margin" double precision NOT NULL,
        "sensor_id" uuid NOT NULL,
        "valid_from" timestamptz NOT NULL,
        "offline_after_min" integer NOT NULL,
        CONSTRAINT "PK_b45ca7f833d2ea79953b00c0d57" PRIMARY KEY ("sensor_id", "valid_from"),
        CONSTRAINT "sensor_limit_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id")
      );
    `);

    await queryRunner.query(`
      CREATE TABLE "sensor_status" (
        "sensor_id" uuid NOT NULL,
        "temperature" double precision,
        "humidity" double precision,
        "battery" smallint,
        "signal" smallint,
        "last_reading_at" timestamptz,
        "reading_state" text,
        "first_seen_at" timestamptz,
        "last_humidity_at" timestamptz,
        "humidity_missing_since" timestamptz,
        "limits_changed_at" timestamptz,
        "past_alarm_at" timestamptz,
        CONSTRAINT "PK_3eb16d80ed7fc1cbfea81957ddd" PRIMARY KEY ("sensor_id"),
        CONSTRAINT "sensor_status_sensor_fkey" FOREIGN KEY ("sensor_id") REFERENCES "sensor"("id")
      );
    `);

    // The entities cannot declare triggers.
    await queryRunner.query(`
            CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                RAISE EXCEPTION 'audit_entry is append-only: % is not allowed', TG_OP;
            END
            $$;
            CREATE TRIGGER audit_entry_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entry
            FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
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
            FOR EACH ROW EXECUTE FUNCTION reject_alert_history_change();
    `);

    // An index-only scan reads the table for each row that no vacuum has visited. By default that
    // is up to the newest fifth of a table, which holds the rows that are read most.
    await queryRunner.query(`
      ALTER TABLE reading
        SET (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 100000);
      ALTER TABLE alert
        SET (autovacuum_vacuum_insert_scale_factor = 0.01, autovacuum_vacuum_scale_factor = 0.01)
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE "sensor_status", "sensor_limit", "rejected_reading", "reading", "offline_check",
        "mute", "device", "opened_alarm", "escalation", "delivery_attempt", "session",
        "rate_limit", "password_link", "audit_entry", "alert_event", "alert_action", "alert",
        "app_user", "sensor", "subscription", "room", "site", "customer";
      DROP FUNCTION reject_audit_change, reject_alert_history_change;
    `);
  }
}
