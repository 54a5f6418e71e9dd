import { type Session, sessionEnd } from '@repfellow/contract';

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

/** For a proposal, the weeks that an answer covers. Afterwards, "Weekly, 1 of 8". */
export function showSeries(session: Session): string | undefined {
  const { series, status, startAt, timeZone } = session;
  if (!series) return undefined;
  return status === 'proposed' && series.week < series.weeks
    ? showWeekly(startAt, series.weeks - series.week + 1, timeZone)
    : showSeriesWeek(series);
}

export function showSeriesWeek(series: NonNullable<Session['series']>): string {
  return `Weekly, ${series.week} of ${series.weeks}`;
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
