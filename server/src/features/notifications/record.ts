import type { Context } from '../../context';

/** What became of one claimed outbox row. */
export interface Receipt {
  id: string;
  retries: { id: string; token: string; dueAt: Date }[];
  deadTokens: { token: string; sentAt: Date }[];
}

const CONTENT =
  'notice_id, user_id, from_id, type, title, body, chat_id, session_id, expires_at';

/**
 * Deletes the sent rows, and queues a retry for each phone that failed. Waiting
 * for a row that an action holds could deadlock, so those ids are given back.
 * Writing a receipt twice changes nothing.
 */
export async function recordReceipts(
  ctx: Context,
  receipts: Receipt[]
): Promise<string[]> {
  await dropDeadTokens(
    ctx,
    receipts.flatMap(({ deadTokens }) => deadTokens)
  );
  // A retry is made from its row, so a notice withdrawn meanwhile gets none.
  const held = await ctx.db.query<{ id: string }[]>(
    `WITH sent AS (
       DELETE FROM outbox
       WHERE id = ANY (ARRAY(SELECT id FROM outbox WHERE id = ANY ($1) FOR UPDATE SKIP LOCKED))
       RETURNING *),
     retried AS (
       INSERT INTO outbox (${CONTENT}, due_at, device_token, failures)
       SELECT ${CONTENT}, retry."dueAt", retry.token, failures + 1
       FROM sent JOIN json_to_recordset($2) AS retry (id bigint, token text, "dueAt" timestamptz) USING (id))
     SELECT id FROM outbox WHERE id = ANY ($1) EXCEPT SELECT id FROM sent`,
    [
      receipts.map(({ id }) => id),
      JSON.stringify(receipts.flatMap(({ retries }) => retries)),
    ]
  );
  return held.map(({ id }) => id);
}

async function dropDeadTokens(
  { db }: Context,
  dead: Receipt['deadTokens']
): Promise<void> {
  if (dead.length === 0) return;
  // A token that was registered again after the push left is alive.
  await db.query(
    `DELETE FROM devices d USING json_to_recordset($1) AS dead (token text, "sentAt" timestamptz)
     WHERE d.token = dead.token AND d.updated_at <= dead."sentAt"`,
    [JSON.stringify(dead)]
  );
}
