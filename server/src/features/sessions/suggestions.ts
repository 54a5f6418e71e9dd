import {
  ALL_SLOTS,
  type DayPart,
  latestStart,
  startProblem,
} from '@repfellow/contract';
import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInWeek as WEEK,
} from 'date-fns/constants';

import type { Context } from '../../context';
import type { SessionRow } from '../../db/entities';
import { type Pairing, sessionsStartingIn } from './find';
import { overlaps, spanOf, wentUnanswered } from './rows';
import { instantOf, midnightOf, readingOf, slotAt } from './wallClock';

const SUGGESTIONS = 3;
const USUAL_HOUR: Record<DayPart, number> = {
  morning: 7,
  midday: 12,
  evening: 18,
};
const WEEKS_PER_LOOKUP = 3;
const HALF_HOUR = HOUR / 2;

interface Outlook extends Pairing {
  chatId: string;
  now: Date;
  timeZone: string;
  durationMin: number;
  /** The pair's latest session in each slot. */
  habits: SessionRow[];
}

/** The next starts in slots that both have ticked and neither has booked. */
export async function suggestStarts(
  ctx: Context,
  outlook: Outlook
): Promise<Date[]> {
  const { now, timeZone } = outlook;
  const times = sharedTimesOfWeek(outlook);
  const found: Date[] = [];
  if (times.length === 0) return found;

  const horizon = readingOf(latestStart(now), timeZone);
  const stride = WEEKS_PER_LOOKUP * WEEK;
  for (
    let from = slotAt(now, timeZone).monday;
    from <= horizon;
    from += stride
  ) {
    const booked = await bookingsAround(ctx, outlook, from, from + stride);
    const taken = new Set(booked.map((row) => slotKey(row.startAt, timeZone)));
    for (const start of weekly(times, from, from + stride, timeZone)) {
      if (
        !taken.has(slotKey(start, timeZone)) &&
        isFree(outlook, booked, start)
      )
        found.push(start);
      if (found.length === SUGGESTIONS) return found;
    }
  }
  return found;
}

/** For "Train today": the first half hour that both have free and can still get to. */
export async function suggestToday(
  ctx: Context,
  outlook: Outlook
): Promise<Date | undefined> {
  const reading = readingOf(outlook.now, outlook.timeZone);
  const today = midnightOf(reading);
  const booked = await bookingsAround(ctx, outlook, today, today + DAY);
  const earliest = Math.max(
    Math.ceil(reading / HALF_HOUR + 1) * HALF_HOUR,
    today + USUAL_HOUR.morning * HOUR
  );
  for (let time = earliest; time < today + DAY; time += HALF_HOUR) {
    const start = instantOf(time, outlook.timeZone);
    if (isFree(outlook, booked, start)) return start;
  }
  return undefined;
}

/** For each shared slot, the pair's time in it, counted from Monday's midnight. */
function sharedTimesOfWeek({ me, partner, habits }: Outlook): number[] {
  return ALL_SLOTS.flatMap(({ weekday, part }, slot) => {
    if (!(me.slotMask & partner.slotMask & (1 << slot))) return [];

    const last = habits.find((row) => row.slot === slot);
    return last
      ? readingOf(last.startAt, last.timeZone) -
          slotAt(last.startAt, last.timeZone).monday
      : weekday * DAY + USUAL_HOUR[part] * HOUR;
  });
}

function* weekly(
  times: number[],
  from: number,
  until: number,
  timeZone: string
): Generator<Date> {
  for (let monday = from; monday < until; monday += WEEK) {
    for (const time of times) yield instantOf(monday + time, timeZone);
  }
}

/** What either has confirmed, and what the two have already proposed to each other. */
async function bookingsAround(
  ctx: Context,
  { me, partner, chatId, now, timeZone }: Outlook,
  from: number,
  until: number
): Promise<SessionRow[]> {
  const rows = await sessionsStartingIn(
    ctx,
    [me.id, partner.id],
    ['proposed', 'confirmed'],
    {
      from: instantOf(from - DAY, timeZone),
      until: instantOf(until + DAY, timeZone),
    }
  );
  return rows.filter(
    (row) =>
      row.status === 'confirmed' ||
      (row.chatId === chatId && !wentUnanswered(row, now))
  );
}

function slotKey(instant: Date, timeZone: string): string {
  const { monday, slot } = slotAt(instant, timeZone);
  return `${monday}:${slot}`;
}

function isFree(
  { now, durationMin }: Outlook,
  booked: SessionRow[],
  startAt: Date
): boolean {
  const span = spanOf({ startAt, durationMin });
  return (
    !startProblem(startAt, now) &&
    !booked.some((row) => overlaps(span, spanOf(row)))
  );
}
