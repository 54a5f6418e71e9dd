import type { ParsedInput } from '@repfellow/contract';

import type { Action } from '../../context';
import type { SessionRow } from '../../db/entities';
import { notify, type QueuedNotice } from '../notifications/outbox';
import type { Pairing } from './find';
import { afterStep, startingAt } from './rows';
import { beginStep, saveSessions } from './step';
import { refuseClash, refuseWeeksOutOfRange } from './times';
import { weeksLater } from './wallClock';
import { newsFor, planInWords } from './words';

export async function moveSession(
  tx: Action,
  memberId: string,
  { id, startAt, allowClash }: ParsedInput<'moveSession'>
): Promise<SessionRow> {
  const step = { type: 'move', byId: memberId, startAt } as const;
  const { session, otherWeeks, ...pairing } = await beginStep(tx, id, step);
  const moved = afterStep(session, step, tx.now);
  if (!moved) return session;

  const rows =
    moved.status === 'proposed'
      ? [moved, ...otherWeeks.map((week) => following(moved, week))]
      : [moved];
  const suggested = rows.flatMap(timeToAnswer);
  refuseWeeksOutOfRange(suggested, 'startAt', tx.now);
  if (suggested.length > 0 && !allowClash)
    await refuseClash(tx, pairing.me, suggested);

  await saveSessions(tx, rows);
  await notify(tx, [newsOfMove(pairing, moved, suggested)]);
  return moved;
}

/** Another week of a proposed series, which moves as a whole. */
function following(moved: SessionRow, week: SessionRow): SessionRow {
  const weeksApart = (week.series?.week ?? 0) - (moved.series?.week ?? 0);
  const { proposerId, inviteeId, revision } = moved;
  return {
    ...startingAt(week, weeksLater(moved.startAt, weeksApart, moved.timeZone)),
    proposerId,
    inviteeId,
    revision,
    version: week.version + 1,
  };
}

/** The session at the time that now waits for an answer. A move taken back leaves none. */
function timeToAnswer(row: SessionRow): SessionRow[] {
  if (row.status === 'proposed') return [row];
  return row.moveStartAt ? [startingAt(row, row.moveStartAt)] : [];
}

function newsOfMove(
  pairing: Pairing,
  moved: SessionRow,
  suggested: SessionRow[]
): QueuedNotice {
  const [deed, rows] =
    suggested.length > 0
      ? ['suggested another time', suggested]
      : ['went back to the agreed time', [moved]];
  return newsFor(pairing, moved, deed, planInWords(rows, pairing.partner));
}
