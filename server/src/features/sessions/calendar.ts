import {
  type Session,
  sessionEnd,
  type SessionState,
} from '@repfellow/contract';
import ical, { ICalEventStatus } from 'ical-generator';

const EVENT_STATUS: Record<SessionState, ICalEventStatus> = {
  proposed: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  declined: ICalEventStatus.CANCELLED,
  cancelled: ICalEventStatus.CANCELLED,
};

/** The UID stays and the SEQUENCE rises, so a calendar updates the event that it already has. */
export function calendarFile(session: Session, now: Date): string {
  const { gym, partner } = session;
  return ical({
    prodId: { company: 'Repfellow', product: 'Repfellow' },
    events: [
      {
        id: session.id,
        sequence: session.version,
        stamp: now,
        start: new Date(session.startAt),
        end: sessionEnd(session),
        status: EVENT_STATUS[session.status],
        summary: printable(
          `${session.workoutType} with ${partner.displayName}`
        ),
        description: printable(session.notes) || null,
        location: gym
          ? printable([gym.name, gym.address].filter(Boolean).join(', '))
          : null,
      },
    ],
  }).toString();
}

/** The library escapes line breaks. The format allows no other control character but the tab. */
function printable(text: string): string {
  return text.replace(/[^\P{Cc}\r\n\t]/gu, ' ');
}
