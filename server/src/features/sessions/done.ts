import { LessThanOrEqual } from 'typeorm';

import { type Action, type Context, transact } from '../../context';
import { SessionRow } from '../../db/entities';
import { notify, withdrawReminders } from '../notifications/outbox';
import { creditSession } from './credit';
import { lockSession, type Pairing, takingPart } from './find';
import { afterStep } from './rows';
import { saveSessions } from './step';
import { newsFor, whenInWords } from './words';

const OVERDUE_BATCH = 100;

export async function markDone(
  tx: Action,
  memberId: string,
  { id }: { id: string }
): Promise<SessionRow> {
  const { session, ...pairing } = await lockSession(tx, memberId, id);
  const marked = afterStep(session, { type: 'done', byId: memberId }, tx.now);
  if (!marked) return session;

  await saveProgress(tx, pairing, marked);
  if (marked.status === 'confirmed' && marked.doneDeadline) {
    const deadline = whenInWords(
      { ...marked, startAt: marked.doneDeadline },
      pairing.partner
    );
    await notify(tx, [
      {
        ...newsFor(
          pairing,
          marked,
          `marked ${marked.workoutType} Done`,
          `Mark it Done by ${deadline} to make it count.`
        ),
        type: 'mark_done',
        expiresAt: marked.doneDeadline,
      },
    ]);
  }
  return marked;
}

/** Completes the sessions, everyone's or one member's, whose second Done never came. */
export async function completeOverdue(
  ctx: Context,
  memberId?: string
): Promise<void> {
  const overdue = {
    status: 'confirmed',
    doneDeadline: LessThanOrEqual(ctx.clock.now()),
  } as const;
  let rows: SessionRow[];
  do {
    rows = await ctx.db.find(SessionRow, {
      where: memberId ? takingPart([memberId], overdue) : overdue,
      order: { doneDeadline: 'ASC' },
      take: OVERDUE_BATCH,
    });
    for (const row of rows) await transact(ctx, (tx) => complete(tx, row));
  } while (rows.length === OVERDUE_BATCH);
}

async function complete(
  tx: Action,
  { id, authorId }: SessionRow
): Promise<void> {
  const { session, ...pairing } = await lockSession(tx, authorId, id);
  // Another server may have got here first.
  if (session.status !== 'confirmed') return;

  await saveProgress(tx, pairing, {
    ...session,
    status: 'completed',
    version: session.version + 1,
  });
}

async function saveProgress(
  tx: Action,
  { me, partner }: Pairing,
  row: SessionRow
): Promise<void> {
  await saveSessions(tx, [row]);
  await withdrawReminders(tx, [row.id]);
  if (row.status !== 'completed') return;

  for (const member of [me, partner]) {
    if (row.doneBy.includes(member.id)) await creditSession(tx, member, row);
  }
}
