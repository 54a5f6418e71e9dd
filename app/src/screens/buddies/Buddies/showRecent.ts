import {
  daysFrom,
  type Moment,
  showMoment,
  showTime,
} from '../../../utils/dates';

/** The shortest way to say when something happened: "12:40", "Wed", "4 Jan" or "4 Jan 2025". */
export function showRecent(moment: Moment, now: Moment): string {
  const daysAgo = -daysFrom(now, moment);
  if (daysAgo < 1) return showTime(moment);
  if (daysAgo < 7) return showMoment(moment, { weekday: 'short' });
  return showMoment(moment, {
    day: 'numeric',
    month: 'short',
    year: daysAgo < 365 ? undefined : 'numeric',
  });
}
