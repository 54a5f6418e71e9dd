import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Notices implements MigrationInterface {
  name = 'Notices1799360202923';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "devices" ("token" text NOT NULL, "platform" text NOT NULL, "user_id" uuid NOT NULL, "token_hash" text NOT NULL, "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "devices_pkey" PRIMARY KEY ("token"))`
    );
    await runner.query(
      `CREATE INDEX "devices_user_id_idx" ON "devices"  ("user_id") `
    );
    await runner.query(
      `CREATE INDEX "devices_token_hash_idx" ON "devices"  ("token_hash") `
    );
    await runner.query(
      `CREATE TABLE "notice_switches" ("user_id" uuid NOT NULL, "buddies" boolean NOT NULL DEFAULT true, "messages" boolean NOT NULL DEFAULT true, "reminders" boolean NOT NULL DEFAULT true, CONSTRAINT "notice_switches_pkey" PRIMARY KEY ("user_id"))`
    );
    await runner.query(`ALTER TABLE "outbox" DROP COLUMN "sent_at"`);
    await runner.query(
      `CREATE INDEX "outbox_due_at_idx" ON "outbox" ("due_at")`
    );
    await runner.query(`ALTER TABLE "outbox" ADD "notice_id" uuid NOT NULL`);
    await runner.query(`ALTER TABLE "outbox" ADD "from_id" uuid`);
    await runner.query(
      `ALTER TABLE "outbox" ADD "leased_until" TIMESTAMP WITH TIME ZONE`
    );
    await runner.query(`ALTER TABLE "outbox" ADD "device_token" text`);
    await runner.query(
      `ALTER TABLE "outbox" ADD "failures" smallint NOT NULL DEFAULT '0'`
    );
    await runner.query(
      `CREATE INDEX "outbox_user_id_idx" ON "outbox"  ("user_id") `
    );
    await runner.query(
      `CREATE INDEX "outbox_from_id_idx" ON "outbox"  ("from_id") `
    );
    await runner.query(
      `ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "devices" ADD CONSTRAINT "devices_token_hash_fkey" FOREIGN KEY ("token_hash") REFERENCES "login_tokens"("hash") ON DELETE CASCADE ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "notice_switches" ADD CONSTRAINT "notice_switches_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "notice_switches" DROP CONSTRAINT "notice_switches_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "devices" DROP CONSTRAINT "devices_token_hash_fkey"`
    );
    await runner.query(
      `ALTER TABLE "devices" DROP CONSTRAINT "devices_user_id_fkey"`
    );
    await runner.query(`DROP INDEX "public"."outbox_from_id_idx"`);
    await runner.query(`DROP INDEX "public"."outbox_user_id_idx"`);
    await runner.query(`ALTER TABLE "outbox" DROP COLUMN "failures"`);
    await runner.query(`ALTER TABLE "outbox" DROP COLUMN "device_token"`);
    await runner.query(`ALTER TABLE "outbox" DROP COLUMN "leased_until"`);
    await runner.query(`ALTER TABLE "outbox" DROP COLUMN "from_id"`);
    await runner.query(`ALTER TABLE "outbox" DROP COLUMN "notice_id"`);
    await runner.query(
      `ALTER TABLE "outbox" ADD "sent_at" TIMESTAMP WITH TIME ZONE`
    );
    await runner.query(`DROP TABLE "notice_switches"`);
    await runner.query(`DROP INDEX "public"."devices_token_hash_idx"`);
    await runner.query(`DROP INDEX "public"."devices_user_id_idx"`);
    await runner.query(`DROP TABLE "devices"`);
  }
}
