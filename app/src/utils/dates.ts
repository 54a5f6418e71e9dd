// Everything here follows the phone's locale, and its zone unless one is given.
import { differenceInCalendarDays, parseISO } from 'date-fns';

export type Moment = Date | string | number;

// Hermes throws for a zone that the phone's own list lacks. These older names keep the same time.
const OLDER_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

// Making a formatter costs far more than using it.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function showMoment(
  moment: Moment,
  options: Intl.DateTimeFormatOptions,
  locale?: string
): string {
  const key = JSON.stringify([options, locale, new Date().getTimezoneOffset()]);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: OLDER_ZONES[options.timeZone ?? ''] ?? options.timeZone,
    });
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

/** "07:00" or "7:00 AM". */
export function showTime(moment: Moment, timeZone?: string): string {
  return showMoment(moment, { timeStyle: 'short', timeZone });
}

/** "Fri 8 Jan". */
export function showDay(moment: Moment, timeZone?: string): string {
  return showMoment(moment, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone,
  });
}

/** "2027-01-08", for comparing and grouping, never for showing. */
export function calendarDay(moment: Moment, timeZone?: string): string {
  const [month, day, year] = showMoment(
    moment,
    { year: 'numeric', month: '2-digit', day: '2-digit', timeZone },
    'en-US'
  ).split('/');
  return `${year}-${month}-${day}`;
}

export function daysFrom(
  now: Moment,
  moment: Moment,
  timeZone?: string
): number {
  return differenceInCalendarDays(
    parseISO(calendarDay(moment, timeZone)),
    parseISO(calendarDay(now, timeZone))
  );
}

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Tomorrow" or "Saturday 9 January", with the year if it is another. */
export function showDayHeading(
  moment: Moment,
  now: Moment,
  timeZone?: string
): string {
  const sameYear =
    calendarDay(moment, timeZone).slice(0, 4) ===
    calendarDay(now, timeZone).slice(0, 4);
  return (
    NEAR_DAYS[daysFrom(now, moment, timeZone)] ??
    showMoment(moment, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: sameYear ? undefined : 'numeric',
      timeZone,
    })
  );
}
