import { addMinutes } from 'date-fns';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { apnsGateway } from '../../src/adapters/push/apns';
import { apnsError, mockApns, samplePush } from './gatewayMocks';

beforeEach(() => void vi.setSystemTime('2027-02-01T09:00:00Z'));
afterEach(() => vi.useRealTimers());

test('a reminder is an alert that expires at the start, with its data where the app reads it', async () => {
  const mock = await mockApns();
  const push = samplePush();
  await apnsGateway(mock.settings.apns).send(push);

  expect(mock.requests).toMatchObject([
    {
      url: '/3/device/a1b2c3',
      headers: {
        ':method': 'POST',
        'apns-topic': 'app.repfellow',
        'apns-push-type': 'alert',
        'apns-collapse-id': push.collapseId,
        'apns-expiration': String(Date.parse('2027-02-01T10:00:00Z') / 1000),
      },
    },
  ]);
  expect(JSON.parse(mock.requests[0]!.body)).toMatchObject({
    aps: { alert: { title: 'Legs with Ben', body: 'Today at 07:00' } },
    body: { id: push.collapseId, type: 'reminder', data: push.data },
  });
});

test('pushes share one connection', async () => {
  const mock = await mockApns();
  const gateway = apnsGateway(mock.settings.apns);
  await Promise.all([gateway.send(samplePush()), gateway.send(samplePush())]);
  await gateway.send(samplePush());
  expect(mock.sockets).toHaveLength(1);
});

test.each([
  [410, 'Unregistered', 'dead_token'],
  [410, 'ExpiredToken', 'dead_token'],
  [400, 'BadDeviceToken', 'dead_token'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [403, 'Forbidden', 'rejected'],
  [403, 'InvalidProviderToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [503, 'Shutdown', 'retry'],
])('%i %s means %s', async (status, reason, result) => {
  const mock = await mockApns();
  mock.answers.push(apnsError(status, reason));
  const outcome = await apnsGateway(mock.settings.apns).send(samplePush());
  expect(outcome.result).toBe(result);
});

test.each([
  [60, 15],
  [10, 5],
])(
  'after a 500, a push with %i minutes to live waits %i',
  async (life, wait) => {
    const mock = await mockApns();
    mock.answers.push(apnsError(500, 'InternalServerError'));
    const outcome = await apnsGateway(mock.settings.apns).send(
      samplePush({ expiresAt: addMinutes(Date.now(), life) })
    );
    expect(outcome).toMatchObject({ result: 'retry', afterMs: wait * 60_000 });
  }
);

test('a token stays text in the path', async () => {
  const mock = await mockApns();
  const outcome = await apnsGateway(mock.settings.apns).send(
    samplePush({ token: '../ab?c d' })
  );
  expect(mock.requests[0]?.url).toBe('/3/device/..%2Fab%3Fc%20d');
  expect(outcome).toEqual({ result: 'dead_token' });
});
