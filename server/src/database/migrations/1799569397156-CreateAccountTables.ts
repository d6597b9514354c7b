import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccountTables1799569397156 implements MigrationInterface {
  name = 'CreateAccountTables1799569397156';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "audit_entry" (
                "id" integer GENERATED ALWAYS AS IDENTITY NOT NULL,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "actor" text NOT NULL,
                "subject_type" text NOT NULL,
                "subject_id" uuid NOT NULL,
                "action" text NOT NULL,
                "old_values" jsonb,
                "new_values" jsonb NOT NULL,
                CONSTRAINT "PK_58a130a4b9da189f46ba2a01801" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "audit_entry_subject_index" ON "audit_entry" ("subject_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "password_link" (
                "token_hash" text NOT NULL,
                "user_id" uuid NOT NULL,
                "purpose" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_4a4693841ce8fe093be9f13148d" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "password_link_user_index" ON "password_link" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "PK_e6c0c0608decdf78e4d4b263397" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "session" (
                "id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "token_hash" text NOT NULL,
                "previous_token_hash" text,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_f55da76ac1c3ac420f444d2ff11" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "session_user_index" ON "session" ("user_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "password_link"
            ADD CONSTRAINT "password_link_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session"
            ADD CONSTRAINT "session_user_fkey" FOREIGN KEY ("user_id") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                RAISE EXCEPTION 'audit_entry is append-only: % is not allowed', TG_OP;
            END
            $$;
            CREATE TRIGGER audit_entry_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entry
            FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change()
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP FUNCTION reject_audit_change CASCADE');
    await queryRunner.query(`
            ALTER TABLE "session" DROP CONSTRAINT "session_user_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "password_link" DROP CONSTRAINT "password_link_user_fkey"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."session_user_index"
        `);
    await queryRunner.query(`
            DROP TABLE "session"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."password_link_user_index"
        `);
    await queryRunner.query(`
            DROP TABLE "password_link"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."audit_entry_subject_index"
        `);
    await queryRunner.query(`
            DROP TABLE "audit_entry"
        `);
  }
}
