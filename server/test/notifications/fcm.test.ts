import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { fcmGateway } from '../../src/adapters/push/fcm';
import { fcmError, mockFcm, samplePush } from './gatewayMocks';

beforeEach(() => void vi.setSystemTime('2027-02-01T09:00:00Z'));
afterEach(() => vi.useRealTimers());

test('a reminder is a data message that expires at the start, in the keys that the app reads', async () => {
  const mock = await mockFcm();
  const push = samplePush();
  const { collapseId: id, type, data } = push;
  await fcmGateway(mock.settings.fcm).send(push);

  expect(JSON.parse(mock.requests[0]!.body).message).toEqual({
    token: 'a1b2c3',
    android: { priority: 'HIGH', ttl: '3600s' },
    data: {
      title: 'Legs with Ben',
      message: 'Today at 07:00',
      body: JSON.stringify({ id, type, data }),
      channelId: 'reminders',
      tag: id,
    },
  });
});

const BAD_TOKEN =
  'The registration token is not a valid FCM registration token';

test.each([
  [404, 'UNREGISTERED', '', { result: 'dead_token' }],
  [400, 'INVALID_ARGUMENT', BAD_TOKEN, { result: 'dead_token' }],
  [400, 'INVALID_ARGUMENT', 'Invalid TTL', { result: 'rejected' }],
  [404, undefined, 'No such project', { result: 'rejected' }],
  [403, 'SENDER_ID_MISMATCH', '', { result: 'rejected' }],
  [429, 'QUOTA_EXCEEDED', '', { result: 'retry', afterMs: 60_000 }],
  [500, 'INTERNAL', '', { result: 'retry' }],
  [503, 'UNAVAILABLE', '', { result: 'retry' }],
])('%i %s "%s" means %o', async (status, code, message, outcome) => {
  const mock = await mockFcm();
  mock.answers.push(fcmError(status, code, message));
  expect(await fcmGateway(mock.settings.fcm).send(samplePush())).toMatchObject(
    outcome
  );
});

test('a failed grant is asked for again by the next push', async () => {
  const mock = await mockFcm();
  const gateway = fcmGateway(mock.settings.fcm);
  mock.grantAnswers.push({ status: 400, body: { error: 'invalid_grant' } });

  await expect(gateway.send(samplePush())).rejects.toThrow(/invalid_grant/);
  expect(await gateway.send(samplePush())).toEqual({ result: 'sent' });
});
