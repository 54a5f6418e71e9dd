import { Refusal, startProblem } from '@repfellow/contract';
import { max, min } from 'date-fns';

import type { Action } from '../../context';
import type { SessionRow, UserRow } from '../../db/entities';
import { earliestStartRunningAt, sessionsStartingIn } from './find';
import { overlaps, spanOf } from './rows';
import { planInWords } from './words';

/** Each week of a series is held to the rule for a start. */
export function refuseWeeksOutOfRange(
  weeks: SessionRow[],
  field: string,
  now: Date
): void {
  const stray = weeks.find((week) => startProblem(week.startAt, now));
  if (!stray) return;

  throw Refusal.ofField(
    field,
    stray.startAt > now
      ? 'A series has to end within a year from today.'
      : 'That would put an earlier week of the series in the past.'
  );
}

/** Looks at the member's own sessions only, so that it tells nothing of a buddy's. */
export async function refuseClash(
  tx: Action,
  member: UserRow,
  wanted: SessionRow[]
): Promise<void> {
  const spans = wanted.map(spanOf);
  const booked = await sessionsStartingIn(tx, [member.id], ['confirmed'], {
    from: earliestStartRunningAt(min(spans.map((span) => span.from))),
    until: max(spans.map((span) => span.until)),
  });
  const clash = booked.find(
    (row) =>
      !wanted.some(({ id }) => id === row.id) &&
      spans.some((span) => overlaps(span, spanOf(row)))
  );
  if (!clash) return;

  throw new Refusal(
    'time_clash',
    `You already have ${planInWords([clash], member)}.`,
    { sessionId: clash.id }
  );
}
