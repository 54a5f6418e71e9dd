import { isUpcoming, type Session, sessionEnd } from '@repfellow/contract';
import { differenceInWeeks } from 'date-fns';

import {
  calendarDay,
  type Moment,
  showDay,
  showMoment,
  showTime,
} from './dates';

/** Where a session's time is entered and shown. */
export interface Place {
  timeZone: string;
  placeName: string;
}

/** The day that a session is listed under, as YYYY-MM-DD. */
export function dayOf({ startAt, timeZone }: Session): string {
  return calendarDay(startAt, timeZone);
}

/** "Fri 8 Jan, 07:00". */
export function showStart(startAt: Moment, timeZone?: string): string {
  return `${showDay(startAt, timeZone)}, ${showTime(startAt, timeZone)}`;
}

/** "Fri 8 Jan, 07:00–08:00". */
export function showSpan(session: Session): string {
  const { startAt, timeZone } = session;
  return `${showStart(startAt, timeZone)}–${showTime(sessionEnd(session), timeZone)}`;
}

/** "Every Saturday, 8 weeks". */
export function showWeekly(
  startAt: Moment,
  weeks: number,
  timeZone: string
): string {
  const weekday = showMoment(startAt, { weekday: 'long', timeZone });
  return `Every ${weekday}, ${weeks} weeks`;
}

/** "Weekly, 1 of 8". */
export function showSeriesWeek({ series }: Session): string {
  return series ? `Weekly, ${series.week} of ${series.weeks}` : '';
}

/** For an open proposal, all the weeks still ahead, which one answer covers. */
export function showSeries(session: Session, now: Date): string {
  const { series, status, startAt, timeZone } = session;
  if (!series || status !== 'proposed' || !isUpcoming(session, now))
    return showSeriesWeek(session);

  const earlier = Math.min(series.week - 1, differenceInWeeks(startAt, now));
  const weeks = earlier + 1 + series.weeks - series.week;
  return weeks > 1
    ? showWeekly(startAt, weeks, timeZone)
    : showSeriesWeek(session);
}

/** What the clocks in that zone read, to the minute, as if it were UTC. */
function clockReading(moment: Moment, timeZone?: string): number {
  const time = showMoment(
    moment,
    { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone },
    'en-GB'
  );
  return Date.parse(`${calendarDay(moment, timeZone)}T${time}:00Z`);
}

/** Names the place and gives the phone's own time, where the two clocks differ. */
export function zoneNote(
  startAt: Moment,
  { timeZone, placeName }: Place
): string | undefined {
  if (clockReading(startAt, timeZone) === clockReading(startAt))
    return undefined;
  const sameDay = calendarDay(startAt, timeZone) === calendarDay(startAt);
  return `${placeName} time · ${sameDay ? showTime(startAt) : showStart(startAt)} on your phone`;
}

/** The instant at which the clocks in `to` read what those in `from` do at this one. */
export function sameReadingIn(moment: Moment, from: string, to: string): Date {
  const reading = clockReading(moment, from);
  const closer = (guess: number): number =>
    guess + reading - clockReading(guess, to);
  // The second step corrects a first that crossed a daylight saving change.
  return new Date(closer(closer(+new Date(moment))));
}
