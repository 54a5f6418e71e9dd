// A "reading" is what a zone's clocks show, as the milliseconds of that date and
// time in UTC. Its days all have 24 hours, and the process's zone plays no part.
import { tzOffset } from '@date-fns/tz';
import { DAY_PARTS, type DayPart } from '@repfellow/contract';
import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
  millisecondsInWeek as WEEK,
} from 'date-fns/constants';

const A_MONDAY = Date.UTC(1970, 0, 5);
const FIRST_HOUR: Record<DayPart, number> = {
  morning: 4,
  midday: 11,
  evening: 17,
};

function offsetAt(instant: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant)) * MINUTE;
}

export function readingOf(instant: Date, timeZone: string): number {
  return +instant + offsetAt(+instant, timeZone);
}

/** A time that the clocks skip moves forward by the gap; one that occurs twice is the first. */
export function instantOf(reading: number, timeZone: string): Date {
  const beforeChange = new Date(reading - offsetAt(reading - DAY, timeZone));
  if (readingOf(beforeChange, timeZone) === reading) return beforeChange;

  const afterChange = new Date(reading - offsetAt(reading + DAY, timeZone));
  return readingOf(afterChange, timeZone) === reading
    ? afterChange
    : beforeChange;
}

/** The same weekday and wall-clock time, some weeks on. */
export function weeksLater(start: Date, weeks: number, timeZone: string): Date {
  return weeks === 0
    ? start
    : instantOf(readingOf(start, timeZone) + weeks * WEEK, timeZone);
}

export function midnightOf(reading: number): number {
  return Math.floor(reading / DAY) * DAY;
}

function mondayOf(reading: number): number {
  return A_MONDAY + Math.floor((reading - A_MONDAY) / WEEK) * WEEK;
}

/** From its first instant up to, but not including, `until`. */
export interface Span {
  from: Date;
  until: Date;
}

export function isoWeekAround(
  instant: Date,
  timeZone: string
): Span & { monday: string } {
  const monday = mondayOf(readingOf(instant, timeZone));
  return {
    monday: new Date(monday).toISOString().slice(0, 10),
    from: instantOf(monday, timeZone),
    until: instantOf(monday + WEEK, timeZone),
  };
}

/** The position in ALL_SLOTS, and its week. The small hours belong to the evening before. */
export function slotAt(
  instant: Date,
  timeZone: string
): { slot: number; monday: number } {
  const reading = readingOf(instant, timeZone);
  const day = midnightOf(reading - FIRST_HOUR.morning * HOUR);
  const monday = mondayOf(day);
  const part = DAY_PARTS.findLastIndex(
    (name) => reading - day >= FIRST_HOUR[name] * HOUR
  );
  return { slot: ((day - monday) / DAY) * DAY_PARTS.length + part, monday };
}
