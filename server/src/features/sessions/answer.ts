import type { ParsedInput, SessionAnswer } from '@repfellow/contract';

import type { Action } from '../../context';
import type { SessionRow } from '../../db/entities';
import { notify } from '../notifications/outbox';
import { queueReminders } from './reminders';
import { afterStep } from './rows';
import { beginStep, saveSessions } from './step';
import { refuseClash } from './times';
import { newsFor, planInWords } from './words';

const DEEDS = {
  proposal: { confirm: 'confirmed', decline: 'declined' },
  move: { confirm: 'accepted the new time', decline: 'kept the old time' },
};

/** Answers a proposal, the weeks ahead of a proposed series, or a pending move. */
export async function answerSession(
  tx: Action,
  memberId: string,
  {
    id,
    type,
    revision,
    allowClash,
  }: ParsedInput<'confirmSession'> & Pick<SessionAnswer, 'type'>
): Promise<SessionRow> {
  const step = { type, byId: memberId, revision };
  const { session, otherWeeks, ...pairing } = await beginStep(tx, id, step);
  const answered = afterStep(session, step, tx.now);
  if (!answered) return session;

  const isProposal = session.status === 'proposed';
  const rows = [
    answered,
    ...(isProposal ? otherWeeks : []).flatMap(
      (week) => afterStep(week, step, tx.now) ?? []
    ),
  ];
  if (type === 'confirm') {
    if (!allowClash) await refuseClash(tx, pairing.me, rows);
    await queueReminders(tx, pairing, rows);
  }
  await saveSessions(tx, rows);

  const deed = DEEDS[isProposal ? 'proposal' : 'move'][type];
  await notify(tx, [
    newsFor(pairing, answered, deed, planInWords(rows, pairing.partner)),
  ]);
  return answered;
}
