import type { Context } from '../../context';

/** What became of one claimed outbox row. */
export interface Receipt {
  id: string;
  retries: { id: string; token: string; dueAt: Date }[];
  deadTokens: { token: string; sentAt: Date }[];
}

/** Writing the same receipts again changes nothing. */
export async function recordReceipts(
  { db }: Context,
  receipts: Receipt[]
): Promise<void> {
  // A retry is made from its row, so a notice withdrawn meanwhile gets none.
  await db.query(
    `WITH sent AS (DELETE FROM outbox WHERE id = ANY ($1) RETURNING *)
     INSERT INTO outbox (notice_id, user_id, from_id, type, title, body, chat_id, session_id, expires_at,
       due_at, device_token, failures)
     SELECT notice_id, user_id, from_id, type, title, body, chat_id, session_id, expires_at,
       retry."dueAt", retry.token, failures + 1
     FROM sent JOIN json_to_recordset($2) AS retry (id bigint, token text, "dueAt" timestamptz) USING (id)`,
    [
      receipts.map(({ id }) => id),
      JSON.stringify(receipts.flatMap(({ retries }) => retries)),
    ]
  );

  const dead = receipts.flatMap(({ deadTokens }) => deadTokens);
  if (dead.length === 0) return;
  // A token that was registered again after the push left is alive.
  await db.query(
    `DELETE FROM devices d USING json_to_recordset($1) AS dead (token text, "sentAt" timestamptz)
     WHERE d.token = dead.token AND d.updated_at <= dead."sentAt"`,
    [JSON.stringify(dead)]
  );
}
