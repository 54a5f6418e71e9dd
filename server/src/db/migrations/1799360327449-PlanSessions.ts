import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PlanSessions implements MigrationInterface {
  name = 'PlanSessions1799360327449';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE "sessions" ADD "author_id" uuid NOT NULL`);
    await runner.query(`ALTER TABLE "sessions" ADD "slot" smallint NOT NULL`);
    await runner.query(`ALTER TABLE "sessions" ADD "place_name" text NOT NULL`);
    await runner.query(
      `ALTER TABLE "sessions" ADD "revision" integer NOT NULL DEFAULT '1'`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD "version" integer NOT NULL DEFAULT '1'`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD "answers" jsonb NOT NULL DEFAULT '[]'`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD "move_start_at" TIMESTAMP WITH TIME ZONE`
    );
    await runner.query(`ALTER TABLE "sessions" ADD "move_invitee_id" uuid`);
    await runner.query(`ALTER TABLE "sessions" ADD "series_id" uuid`);
    await runner.query(`ALTER TABLE "sessions" ADD "series" jsonb`);
    await runner.query(
      `ALTER TABLE "sessions" ADD "done_deadline" TIMESTAMP WITH TIME ZONE`
    );
    await runner.query(
      `CREATE INDEX "sessions_done_deadline_idx" ON "sessions"  ("done_deadline") WHERE status = 'confirmed' AND done_deadline IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "sessions_move_invitee_id_move_start_at_idx" ON "sessions"  ("move_invitee_id", "move_start_at") WHERE move_invitee_id IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "sessions_series_id_idx" ON "sessions"  ("series_id") WHERE series_id IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "sessions_chat_id_slot_start_at_idx" ON "sessions"  ("chat_id", "slot", "start_at") WHERE status IN ('confirmed', 'completed')`
    );
    await runner.query(
      `CREATE INDEX "sessions_invitee_id_status_start_at_idx" ON "sessions"  ("invitee_id", "status", "start_at") `
    );
    await runner.query(
      `CREATE INDEX "sessions_proposer_id_status_start_at_idx" ON "sessions"  ("proposer_id", "status", "start_at") `
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "CHK_9edfe1d4945104d37071152ccc" CHECK ((move_start_at IS NULL) = (move_invitee_id IS NULL))`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "CHK_f014ed8582f83751ced06cf573" CHECK (proposer_id <> invitee_id)`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "sessions" DROP CONSTRAINT "CHK_f014ed8582f83751ced06cf573"`
    );
    await runner.query(
      `ALTER TABLE "sessions" DROP CONSTRAINT "CHK_9edfe1d4945104d37071152ccc"`
    );
    await runner.query(
      `DROP INDEX "public"."sessions_proposer_id_status_start_at_idx"`
    );
    await runner.query(
      `DROP INDEX "public"."sessions_invitee_id_status_start_at_idx"`
    );
    await runner.query(
      `DROP INDEX "public"."sessions_chat_id_slot_start_at_idx"`
    );
    await runner.query(`DROP INDEX "public"."sessions_series_id_idx"`);
    await runner.query(
      `DROP INDEX "public"."sessions_move_invitee_id_move_start_at_idx"`
    );
    await runner.query(`DROP INDEX "public"."sessions_done_deadline_idx"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "done_deadline"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "series"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "series_id"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "move_invitee_id"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "move_start_at"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "answers"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "version"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "revision"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "place_name"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "slot"`);
    await runner.query(`ALTER TABLE "sessions" DROP COLUMN "author_id"`);
  }
}
