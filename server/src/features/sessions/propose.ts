import { randomUUID } from 'node:crypto';
import { type ParsedInput, Refusal, startProblem } from '@repfellow/contract';

import type { Action } from '../../context';
import { SessionRow } from '../../db/entities';
import { idTaken } from '../../db/insertNew';
import { appendMessage } from '../chat/append';
import { notify } from '../notifications/outbox';
import { findGym } from '../places/lookup';
import { lockMembers } from '../profiles/members';
import { homeOf, requireBuddy } from './planning';
import { sendCards } from './present';
import { proposalOf, startingAt } from './rows';
import { refuseClash, refuseWeeksOutOfRange } from './times';
import { weeksLater } from './wallClock';
import { earliestOf, newsFor, planInWords } from './words';

export async function proposeSession(
  tx: Action,
  memberId: string,
  { weeks, allowClash, gymId = null, ...plan }: ParsedInput<'proposeSession'>
): Promise<SessionRow> {
  // Calls with one id take turns, even those of members who share no lock.
  await tx.db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    plan.id,
  ]);
  const made = await tx.db.findOneBy(SessionRow, { id: plan.id });
  if (made?.authorId === memberId) return made;
  if (made) throw idTaken();

  const partnerId = await requireBuddy(tx, memberId, plan.chatId);
  const [me, partner] = await lockMembers(tx, [memberId, partnerId]);
  // A block or removal may have held the locks just before.
  await requireBuddy(tx, memberId, plan.chatId);

  const problem = startProblem(plan.startAt, tx.now);
  if (problem) throw Refusal.ofField('startAt', problem);
  const gym = await findGym(tx, gymId);
  if (gymId && !gym)
    throw Refusal.ofField('gymId', 'This gym can’t be found. Pick another.');

  const first = proposalOf({
    ...plan,
    ...(gym
      ? { timeZone: gym.timeZone, placeName: gym.cityName }
      : await homeOf(tx, me)),
    gymId,
    startAt: new Date(plan.startAt),
    proposerId: me.id,
    inviteeId: partner.id,
  });
  const rows = weeks ? seriesFrom(first, weeks) : [first];
  refuseWeeksOutOfRange(rows, 'weeks', tx.now);
  if (!allowClash) await refuseClash(tx, me, rows);

  await tx.db.insert(SessionRow, rows);
  sendCards(tx, rows);
  const summary = planInWords(rows, partner);
  await appendMessage(tx, {
    chatId: plan.chatId,
    senderId: me.id,
    type: 'session_card',
    text: `Proposed ${summary}`,
    sessionId: first.id,
  });
  await notify(tx, [
    newsFor({ me, partner }, first, 'proposed a workout', summary),
  ]);
  return earliestOf(rows);
}

function seriesFrom(first: SessionRow, weeks: number): SessionRow[] {
  const ids = Array.from({ length: weeks }, (_, index) =>
    index === 0 ? first.id : randomUUID()
  );
  return ids.map((id, index) => ({
    ...startingAt(first, weeksLater(first.startAt, index, first.timeZone)),
    id,
    seriesId: first.id,
    series: { week: index + 1, weeks, nextId: ids[index + 1] },
  }));
}
