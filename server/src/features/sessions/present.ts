import { type Session, sessionAsOf } from '@repfellow/contract';

import type { Action, Context } from '../../context';
import type { SessionRow } from '../../db/entities';
import { findGyms } from '../places/lookup';
import { contactsOf } from '../safety/visibility';
import { factsOf, participantsOf, partnerIn } from './rows';

/** Looks up the gyms and partners of all these rows at once. */
export async function sessionPresenter(
  ctx: Context,
  viewerId: string,
  rows: SessionRow[]
): Promise<(row: SessionRow) => Session> {
  const now = ctx.clock.now();
  const [gyms, contact] = await Promise.all([
    findGyms(
      ctx,
      rows.map((row) => row.gymId)
    ),
    contactsOf(
      ctx,
      viewerId,
      rows.map((row) => partnerIn(row, viewerId))
    ),
  ]);

  return (row) => {
    const { answers, ...facts } = sessionAsOf(factsOf(row), now);
    return {
      ...facts,
      id: row.id,
      chatId: row.chatId,
      participantIds: participantsOf(row),
      timeZone: row.timeZone,
      placeName: row.placeName,
      gymId: row.gymId ?? undefined,
      gym: row.gymId ? gyms.get(row.gymId) : undefined,
      workoutType: row.workoutType,
      notes: row.notes,
      reminderMin: row.reminderMin,
      version: row.version,
      seriesId: row.seriesId ?? undefined,
      series: row.series ?? undefined,
      partner: contact(partnerIn(row, viewerId)),
    };
  };
}

/**
 * Sends each session to its two people. They are named after the commit, when
 * a block or deletion made in the same action is sure to show.
 */
export function sendCards(tx: Action, rows: SessionRow[]): void {
  const committed = { ...tx, db: tx.db.dataSource.manager };
  for (const viewerId of new Set(rows.flatMap(participantsOf))) {
    const theirs = rows.filter((row) => participantsOf(row).includes(viewerId));
    tx.afterCommit(async () => {
      const present = await sessionPresenter(committed, viewerId, theirs);
      for (const row of theirs)
        tx.live.send([viewerId], 'session_card', present(row));
      tx.live.changed([viewerId], 'sessions');
    });
  }
}
