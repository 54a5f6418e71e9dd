import type { NoticeContent } from '@repfellow/contract';
import { addHours } from 'date-fns';
import { In, IsNull } from 'typeorm';

import type { Action } from '../../context';
import { OutboxRow } from '../../db/entities';
import { queryPrepared } from '../../db/prepared';

export const OUTBOX_JOB = 'outbox';

export interface QueuedNotice extends NoticeContent {
  userId: string;
  /**
   * Whom it is from or about. It is dropped if they are gone or behind a block
   * when its turn comes. A cancellation must arrive even so, and gives null.
   */
  fromId: string | null;
  /** Now, unless given. */
  dueAt?: Date;
  /** A day after it is due, unless given. */
  expiresAt?: Date;
}

/** Queues notices, which go out as pushes and in-app banners once this commits. */
export async function notify(
  tx: Action,
  notices: QueuedNotice[]
): Promise<void> {
  if (notices.length === 0) return;

  for (const { type, userId, data } of notices) {
    if (type === 'session') await stopRetries(tx, userId, data.sessionId);
  }
  const rows = notices.map(
    ({ data, dueAt = tx.now, expiresAt = addHours(dueAt, 24), ...notice }) => ({
      ...notice,
      ...data,
      dueAt,
      expiresAt,
    })
  );
  await queryPrepared(
    tx.db,
    `INSERT INTO outbox (notice_id, user_id, from_id, type, title, body, chat_id, session_id, due_at, expires_at)
     SELECT gen_random_uuid(), * FROM json_to_recordset($1) AS (
       "userId" uuid, "fromId" uuid, type text, title text, body text,
       "chatId" uuid, "sessionId" uuid, "dueAt" timestamptz, "expiresAt" timestamptz)`,
    [JSON.stringify(rows)]
  );
  tx.afterCommit(() => tx.wake(OUTBOX_JOB));
}

/** A "confirmed" that failed must not reach the phone after the "cancelled" that follows it. */
async function stopRetries(
  tx: Action,
  userId: string,
  sessionId: string | undefined
): Promise<void> {
  await tx.db.query(
    `DELETE FROM outbox WHERE session_id = $1 AND user_id = $2 AND type = 'session'
       AND (failures > 0 OR leased_until IS NOT NULL)`,
    [sessionId, userId]
  );
}

/** Moves a member's reminder, unless it has left already. */
export async function retimeReminder(
  tx: Action,
  sessionId: string,
  userId: string,
  dueAt: Date
): Promise<void> {
  await tx.db.update(
    OutboxRow,
    { sessionId, userId, type: 'reminder', leasedUntil: IsNull(), failures: 0 },
    { dueAt }
  );
}

/** Takes back these sessions' unsent reminders and prompts to mark Done. */
export async function withdrawReminders(
  tx: Action,
  sessionIds: string[],
  userId?: string
): Promise<void> {
  await tx.db.delete(OutboxRow, {
    sessionId: In(sessionIds),
    type: In(['reminder', 'mark_done']),
    ...(userId && { userId }),
  });
}

/** Takes back all that waits for a member or comes from them; with `otherId`, only what is between the two. */
export async function withdrawNoticesOf(
  tx: Action,
  userId: string,
  otherId?: string
): Promise<void> {
  await tx.db.delete(OutboxRow, [
    { userId, ...(otherId && { fromId: otherId }) },
    { fromId: userId, ...(otherId && { userId: otherId }) },
  ]);
}
