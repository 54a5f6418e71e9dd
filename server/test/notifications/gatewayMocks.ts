import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { onTestFinished } from 'vitest';

import { startApns, startFcm } from '../../../dev/src/driver/pushGateways';
import type { Push } from '../../src/adapters/push/gateway';

export {
  type Answer,
  apnsError,
  fcmError,
} from '../../../dev/src/driver/pushGateways';

export function samplePush(fields: Partial<Push> = {}): Push {
  return {
    token: 'a1b2c3',
    platform: 'ios',
    collapseId: randomUUID(),
    expiresAt: addHours(Date.now(), 1),
    type: 'reminder',
    title: 'Legs with Ben',
    body: 'Today at 07:00',
    data: { sessionId: randomUUID(), chatId: randomUUID() },
    ...fields,
  };
}

function forThisTest<Mock extends { stop(): void }>(mock: Mock) {
  onTestFinished(mock.stop);
  return mock;
}

export const mockApns = () => startApns().then(forThisTest);
export const mockFcm = () => startFcm().then(forThisTest);
