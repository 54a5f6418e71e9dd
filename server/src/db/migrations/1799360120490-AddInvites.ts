import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddInvites implements MigrationInterface {
  name = 'AddInvites1799360120490';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "invites" ("code" text NOT NULL, "owner_id" uuid NOT NULL, CONSTRAINT "invites_owner_id_key" UNIQUE ("owner_id"), CONSTRAINT "invites_pkey" PRIMARY KEY ("code"))`
    );
    await runner.query(
      `CREATE TABLE "invite_holders" ("code" text NOT NULL, "holder_id" uuid NOT NULL, CONSTRAINT "invite_holders_pkey" PRIMARY KEY ("code", "holder_id"))`
    );
    await runner.query(
      `ALTER TABLE "invites" ADD CONSTRAINT "invites_owner_id_fkey" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" ADD CONSTRAINT "invite_holders_code_fkey" FOREIGN KEY ("code") REFERENCES "invites"("code") ON DELETE CASCADE ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" ADD CONSTRAINT "invite_holders_holder_id_fkey" FOREIGN KEY ("holder_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "invite_holders" DROP CONSTRAINT "invite_holders_holder_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" DROP CONSTRAINT "invite_holders_code_fkey"`
    );
    await runner.query(
      `ALTER TABLE "invites" DROP CONSTRAINT "invites_owner_id_fkey"`
    );
    await runner.query(`DROP TABLE "invite_holders"`);
    await runner.query(`DROP TABLE "invites"`);
  }
}
