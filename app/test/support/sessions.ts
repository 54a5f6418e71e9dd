import type { Session } from '@repfellow/contract';

import { SAMPLE_ME, SAMPLE_PARTNER } from '../../../dev/src/standIns/samples';

/** A proposal that waits for the signed-in member's answer. */
export function sampleSession(fields: Partial<Session> = {}): Session {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    chatId: '00000000-0000-4000-8000-0000000000c1',
    proposerId: SAMPLE_PARTNER.id,
    participantIds: [SAMPLE_ME.id, SAMPLE_PARTNER.id],
    partner: SAMPLE_PARTNER,
    startAt: '2027-02-02T07:00:00.000Z',
    durationMin: 60,
    timeZone: 'Europe/London',
    placeName: 'London',
    workoutType: 'Leg day',
    notes: '',
    status: 'proposed',
    doneBy: [],
    reminderMin: { [SAMPLE_ME.id]: 60 },
    revision: 1,
    version: 1,
    ...fields,
  };
}
