import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexDiscover implements MigrationInterface {
  name = 'IndexDiscover1799360349163';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "users" ADD "cursor_key" bytea NOT NULL DEFAULT uuid_send(gen_random_uuid())`
    );
    await runner.query(
      `CREATE INDEX "users_role_idx" ON "users"  ("role") WHERE role = 'moderator'`
    );
    await runner.query(
      `CREATE INDEX "users_metro_id_ready_today_until_idx" ON "users"  ("metro_id", "ready_today_until") `
    );
    await runner.query(
      `CREATE INDEX "users_gym_id_idx" ON "users"  ("gym_id") `
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`DROP INDEX "public"."users_gym_id_idx"`);
    await runner.query(
      `DROP INDEX "public"."users_metro_id_ready_today_until_idx"`
    );
    await runner.query(`DROP INDEX "public"."users_role_idx"`);
    await runner.query(`ALTER TABLE "users" DROP COLUMN "cursor_key"`);
  }
}
