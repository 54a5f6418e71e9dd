// What pushes and chat lines say of a session, in the session's own zone.
import type { SessionRow, UserRow } from '../../db/entities';
import type { QueuedNotice } from '../notifications/outbox';
import type { Pairing } from './find';
import { readingOf } from './wallClock';

type Timed = Pick<SessionRow, 'startAt' | 'timeZone' | 'placeName'>;
type Reader = Pick<UserRow, 'timeZone'>;

const format = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'UTC',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

/** "Fri 8 Jan, 07:00", with the place for a reader whose clocks differ. */
export function whenInWords(
  { startAt, timeZone, placeName }: Timed,
  reader: Reader
): string {
  const reading = readingOf(startAt, timeZone);
  const isLocal = reading === readingOf(startAt, reader.timeZone);
  return format.format(reading) + (isLocal ? '' : ` ${placeName} time`);
}

/** "Leg day on Fri 8 Jan, 07:00", or "8 weeks of Leg day from Fri 8 Jan, 07:00". */
export function planInWords(weeks: SessionRow[], reader: Reader): string {
  const first = earliestOf(weeks);
  const when = whenInWords(first, reader);
  return weeks.length > 1
    ? `${weeks.length} weeks of ${first.workoutType} from ${when}`
    : `${first.workoutType} on ${when}`;
}

export function earliestOf(rows: SessionRow[]): SessionRow {
  return rows.reduce((first, row) =>
    row.startAt < first.startAt ? row : first
  );
}

/** Tells the partner what I did, as in "Ana confirmed". */
export function newsFor(
  { me, partner }: Pairing,
  session: SessionRow,
  deed: string,
  body: string
): QueuedNotice {
  return {
    userId: partner.id,
    fromId: me.id,
    type: 'session',
    title: `${me.displayName} ${deed}`,
    body,
    data: { sessionId: session.id },
  };
}
