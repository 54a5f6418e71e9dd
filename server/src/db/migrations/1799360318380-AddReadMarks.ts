import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReadMarks implements MigrationInterface {
  name = 'AddReadMarks1799360318380';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "read_marks" ("chat_id" uuid NOT NULL, "user_id" uuid NOT NULL, "seq" integer NOT NULL, "read_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "read_marks_pkey" PRIMARY KEY ("chat_id", "user_id"))`
    );
    await runner.query(
      `CREATE INDEX "messages_chat_id_sender_id_seq_idx" ON "messages"  ("chat_id", "sender_id", "seq") `
    );
    await runner.query(
      `CREATE INDEX "requests_from_id_expires_at_idx" ON "requests"  ("from_id", "expires_at") WHERE status = 'pending'`
    );
    await runner.query(
      `ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_chat_id_fkey" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "read_marks" DROP CONSTRAINT "read_marks_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "read_marks" DROP CONSTRAINT "read_marks_chat_id_fkey"`
    );
    await runner.query(`DROP INDEX "public"."requests_from_id_expires_at_idx"`);
    await runner.query(
      `DROP INDEX "public"."messages_chat_id_sender_id_seq_idx"`
    );
    await runner.query(`DROP TABLE "read_marks"`);
  }
}
