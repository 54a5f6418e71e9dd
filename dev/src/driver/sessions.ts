import { randomUUID } from 'node:crypto';
import type { SessionRow } from '@repfellow/server/db/entities';
import { proposalOf } from '@repfellow/server/features/sessions/rows';

/** A confirmed hour in London, for writing straight to the database. It queues no reminder. */
export function sessionRow(
  traits: Pick<SessionRow, 'chatId' | 'proposerId' | 'inviteeId' | 'startAt'> &
    Partial<SessionRow>
): SessionRow {
  const proposal = proposalOf({
    id: randomUUID(),
    durationMin: 60,
    timeZone: 'Europe/London',
    placeName: 'London',
    gymId: null,
    workoutType: 'Leg day',
    notes: '',
    ...traits,
  });
  return { ...proposal, status: 'confirmed', ...traits };
}
