import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import type { Push } from '../../src/adapters/push/gateway';
import {
  phoneGateways,
  PUSHES_AT_ONCE,
} from '../../src/adapters/push/phoneGateways';
import { type Answer, mockApns, mockFcm, samplePush } from './gatewayMocks';
import { gate } from './support';

const SENT = { result: 'sent' };

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe.each([
  ['ios', mockApns],
  ['android', mockFcm],
] as const)('the gateway for %s', (platform, startMock) => {
  async function setUp() {
    const mock = await startMock();
    const gateway = phoneGateways(mock.settings);
    const send = (fields?: Partial<Push>) =>
      gateway.send(samplePush({ platform, ...fields }));
    return { mock, send };
  }

  test('renews an expired credential once, and loses no push to it', async () => {
    const { mock, send } = await setUp();
    await send();
    mock.expireCredentials();

    const outcomes = await Promise.all(
      Array.from({ length: 30 }, () => send())
    );
    expect(outcomes).toEqual(Array(30).fill(SENT));
    expect(mock.credentials().size).toBe(2);
  });

  test('keeps a credential for over 20 minutes and under an hour', async () => {
    const { mock, send } = await setUp();
    const used = [];
    for (const minutes of [0, 21, 38]) {
      vi.setSystemTime(addMinutes(Date.now(), minutes));
      expect(await send()).toEqual(SENT);
      used.push(mock.credentials().size);
    }
    expect(used).toEqual([1, 1, 2]);
  });

  test.each([
    [429, '120'],
    [503, 'Mon, 01 Feb 2027 09:02:00 GMT'],
  ])('a %i waits for Retry-After: %s', async (status, retryAfter) => {
    vi.setSystemTime('2027-02-01T09:00:00Z');
    const { mock, send } = await setUp();
    mock.answers.push({ status, headers: { 'retry-after': retryAfter } });
    expect(await send()).toMatchObject({ result: 'retry', afterMs: 120_000 });
  });

  test('fails a push whose connection is cut, and connects again', async () => {
    const { mock, send } = await setUp();
    mock.answers.push(gate<Answer>().opened);
    const failure = expect(send()).rejects.toThrow();
    await expect.poll(() => mock.answers).toEqual([]);
    mock.cutConnections();

    await failure;
    expect(await send()).toEqual(SENT);
  });

  test('gives up on a push that gets no answer', async () => {
    const { mock, send } = await setUp();
    await send();
    const deadline = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
    mock.answers.push(gate<Answer>().opened);
    const failure = expect(send()).rejects.toThrow(/abort/);
    await expect.poll(() => mock.answers).toEqual([]);
    deadline.abort();

    await failure;
    expect(await send()).toEqual(SENT);
  });

  test('fits any text into 4 KB, with no character cut in half', async () => {
    const { mock, send } = await setUp();
    const text = fc
      .oneof(
        fc.constantFrom('\u0001', '💪', 'a💪', '"', '\\', '李'),
        fc.string({ unit: 'binary', minLength: 1 })
      )
      .map((piece) => piece.repeat(1000));

    await fc.assert(
      fc.asyncProperty(text, async (body) => {
        const token = 'f'.repeat(512);
        expect(await send({ token, title: body, body })).toEqual(SENT);
        expect(mock.requests.at(-1)?.body).not.toMatch(/\\ud[89ab]..…/);
      })
    );
  });
});

test('a gateway that hangs delays nothing at the other, and its queue is put off', async () => {
  const [apple, google] = [await mockApns(), await mockFcm()];
  const gateway = phoneGateways({ ...apple.settings, ...google.settings });
  const hang = gate<Answer>();
  apple.answers.push(...Array(PUSHES_AT_ONCE).fill(hang.opened));
  const stuck = Array.from({ length: PUSHES_AT_ONCE + 1 }, () =>
    gateway.send(samplePush())
  );
  await expect.poll(() => apple.answers.length).toBe(0);

  expect(await gateway.send(samplePush({ platform: 'android' }))).toEqual(SENT);

  vi.setSystemTime(addMinutes(Date.now(), 1));
  hang.open({ status: 200 });
  const results = (await Promise.all(stuck)).map(({ result }) => result);
  expect(results).toEqual([...Array(PUSHES_AT_ONCE).fill('sent'), 'retry']);
});

test('a platform with no key is not retried', async () => {
  expect(await phoneGateways({}).send(samplePush())).toEqual({
    result: 'rejected',
    reason: 'No push key is set for ios.',
  });
});
