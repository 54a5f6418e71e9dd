import type { Notice } from '@repfellow/contract';
import { addHours } from 'date-fns';
import { In, IsNull } from 'typeorm';

import type { Action } from '../../context';
import { OutboxRow } from '../../db/entities';

export const OUTBOX_JOB = 'outbox';

export interface QueuedNotice extends Notice {
  userId: string;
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

  await tx.db.insert(
    OutboxRow,
    notices.map(
      ({
        data,
        dueAt = tx.now,
        expiresAt = addHours(dueAt, 24),
        ...notice
      }) => ({ ...notice, ...data, dueAt, expiresAt })
    )
  );
  tx.afterCommit(() => tx.wake(OUTBOX_JOB));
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
    sentAt: IsNull(),
    ...(userId && { userId }),
  });
}
