import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns';

/** The last millisecond of the day in that zone. */
export function endOfLocalDay(now: Date, timeZone: string): Date {
  return new Date(+endOfDay(now, { in: tz(timeZone) }));
}
