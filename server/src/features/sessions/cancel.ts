import {
  isLateCancel,
  isUpcoming,
  type ParsedInput,
} from '@repfellow/contract';
import { In, MoreThan } from 'typeorm';

import type { Action } from '../../context';
import { SessionRow, UserRow } from '../../db/entities';
import { appendMessage } from '../chat/append';
import { notify, withdrawReminders } from '../notifications/outbox';
import { earliestStartRunningAt, takingPart } from './find';
import { afterStep, factsOf, partnerIn } from './rows';
import { beginStep, saveSessions } from './step';
import { earliestOf, planInWords } from './words';

export async function callOffSession(
  tx: Action,
  memberId: string,
  { id, andLater }: ParsedInput<'cancelSession'>
): Promise<SessionRow> {
  const step = { type: 'cancel', byId: memberId } as const;
  const { session, otherWeeks, partner } = await beginStep(tx, id, step);
  const cancelled = afterStep(session, step, tx.now);
  const goingWithIt = otherWeeks.filter(
    (week) =>
      session.status === 'proposed' ||
      (andLater && week.startAt >= session.startAt)
  );
  const rows = [
    ...(cancelled ? [cancelled] : []),
    ...cancelUpcoming(goingWithIt, tx.now),
  ];
  if (rows.length === 0) return session;

  await saveCancellation(tx, rows, partner);
  const first = earliestOf(rows);
  if (isLateCancel(factsOf(first), tx.now)) {
    await appendMessage(tx, {
      chatId: first.chatId,
      senderId: memberId,
      type: 'system',
      text: `${planInWords([first], partner)} was cancelled at short notice.`,
      sessionId: first.id,
    });
  }
  return cancelled ?? session;
}

/**
 * Cancels all of a member's sessions that have not ended, or those with one
 * person, for a block, removal, suspension or deletion. The caller holds the
 * member's lock.
 */
export async function cancelSessionsOf(
  tx: Action,
  userId: string,
  otherId?: string
): Promise<void> {
  const open = await tx.db.findBy(
    SessionRow,
    takingPart([userId], {
      status: In(['proposed', 'confirmed']),
      startAt: MoreThan(earliestStartRunningAt(tx.now)),
    })
  );
  const rows = cancelUpcoming(
    open.filter((row) => !otherId || partnerIn(row, userId) === otherId),
    tx.now
  );
  const partners = await tx.db.findBy(UserRow, {
    id: In(rows.map((row) => partnerIn(row, userId))),
  });
  for (const partner of partners) {
    await saveCancellation(
      tx,
      rows.filter((row) => partnerIn(row, userId) === partner.id),
      partner
    );
  }
}

function cancelUpcoming(rows: SessionRow[], now: Date): SessionRow[] {
  return rows
    .filter((row) => isUpcoming(factsOf(row), now))
    .flatMap(
      (row) =>
        afterStep(row, { type: 'cancel', byId: row.proposerId }, now) ?? []
    );
}

/** One push, which names nobody and gives no reason, so that it reads the same after a block. */
async function saveCancellation(
  tx: Action,
  rows: SessionRow[],
  partner: UserRow
): Promise<void> {
  await saveSessions(tx, rows);
  await withdrawReminders(
    tx,
    rows.map((row) => row.id)
  );

  const first = earliestOf(rows);
  const plan = planInWords([first], partner);
  const later = rows.length - 1;
  await notify(tx, [
    {
      userId: partner.id,
      fromId: null,
      type: 'session',
      title: later ? 'Sessions cancelled' : 'Session cancelled',
      body: later ? `${plan} and ${later} more are off.` : `${plan} is off.`,
      data: { sessionId: first.id },
    },
  ]);
}
