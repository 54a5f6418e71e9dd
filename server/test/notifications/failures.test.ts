import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { startDevServer } from '../../../dev/src/server/startDevServer';
import type { PushOutcome } from '../../src/adapters/push/gateway';
import { OutboxRow } from '../../src/db/entities';
import { claimDue } from '../../src/features/notifications/claim';
import { retryDelayMs } from '../../src/features/notifications/deliver';
import { createLog } from '../../src/log';
import { START, testWorld } from '../support/world';
import {
  addPhone,
  after,
  bannersOf,
  gate,
  queue,
  scriptedGateway,
} from './support';

const gateway = scriptedGateway();
const services = { pushGateway: gateway, log: createLog('silent') };
const world = await testWorld({ services });
const { db } = world.ctx;

const BUSY = { result: 'retry', reason: 'busy' } as const;
const tries = (token: string) => gateway.attemptsAt(token).length;

async function phoneThatAnswers(
  ...answers: (PushOutcome | Promise<PushOutcome> | Error)[]
) {
  const pair = await world.buddies();
  const token = await addPhone(pair.ana);
  gateway.answers.set(token, answers);
  return { ...pair, token };
}

async function triesBy(token: string, moments: number[]) {
  const counts = [];
  for (const seconds of moments) {
    await world.setClock(after(seconds));
    counts.push(tries(token));
  }
  return counts;
}

test('only the phone that failed is tried again, under the same collapse id', async () => {
  const { ana, token } = await phoneThatAnswers(BUSY, new Error('reset'));
  const healthy = await addPhone(ana);
  const app = await world.connect(ana);
  await queue(world, ana, { dueAt: after(600) });

  expect(await triesBy(token, [600, 613, 640, 9000])).toEqual([1, 2, 3, 3]);
  expect(tries(healthy)).toBe(1);
  const ids = (await bannersOf(world, app)).map(({ id }) => id);
  for (const { collapseId } of gateway.attemptsAt(token)) {
    expect([collapseId]).toEqual(ids);
  }
});

test('a retry waits as long as the gateway asked', async () => {
  const { ana, token } = await phoneThatAnswers({ ...BUSY, afterMs: 900_000 });
  await queue(world, ana, { dueAt: after(600) });
  expect(await triesBy(token, [600, 1400, 1560])).toEqual([1, 1, 2]);
});

test('a retry that would come too late is cleared away', async () => {
  const { ana, token } = await phoneThatAnswers({ ...BUSY, afterMs: 1e30 });
  await queue(world, ana, { dueAt: after(600), expiresAt: after(900) });
  expect(await triesBy(token, [600, 900])).toEqual([1, 1]);
  expect(await db.countBy(OutboxRow, { userId: ana.id })).toBe(0);
});

test('the wait grows with each failure, and stays between 10 seconds and 13 minutes', () => {
  fc.assert(
    fc.property(fc.nat(2000), (failures) => {
      expect(retryDelayMs(failures)).toBeGreaterThanOrEqual(10_000);
      expect(retryDelayMs(failures)).toBeLessThan(13 * 60_000);
      expect(retryDelayMs((failures % 6) + 1)).toBeGreaterThan(
        retryDelayMs(failures % 6)
      );
    })
  );
});

test.each([
  [{ result: 'dead_token' }, 1],
  [{ result: 'rejected', reason: 'bad topic' }, 2],
] as const)('after %o, two notices make %i tries', async (answer, count) => {
  const { ana, token } = await phoneThatAnswers(answer);
  await queue(world, ana, { dueAt: after(600) }, { dueAt: after(1200) });
  expect(await triesBy(token, [600, 1200])).toEqual([1, count]);
});

test('a token that is registered again while the gateway calls it dead is kept', async () => {
  const answer = gate<PushOutcome>();
  const { ana, token } = await phoneThatAnswers(answer.opened);
  await queue(world, ana, {}, { dueAt: after(600) });
  await expect.poll(() => tries(token)).toBe(1);
  await ana.api.registerDevice({ token, platform: 'ios' });
  answer.open({ result: 'dead_token' });
  await world.catchUp();

  expect(await triesBy(token, [600])).toEqual([2]);
});

test('a retry doesn’t follow the phone to its next owner', async () => {
  const { ana, ben, token } = await phoneThatAnswers(BUSY);
  await queue(world, ana);
  await world.catchUp();
  await ben.api.registerDevice({ token, platform: 'ios' });
  expect(await triesBy(token, [600])).toEqual([1]);
});

test('a failed “confirmed” or reminder never follows the cancellation', async () => {
  const later = { ...BUSY, afterMs: 1_800_000 };
  const { ana, ben, chatId, token } = await phoneThatAnswers(later, later);
  const { id, revision } = await ana.api.proposeSession({
    id: randomUUID(),
    chatId,
    startAt: after(4200).toISOString(),
    durationMin: 60,
    workoutType: 'Legs',
  });
  await ben.api.confirmSession({ id, revision });
  await world.setClock(after(600));
  await ben.api.cancelSession({ id });
  await world.setClock(after(3600));

  expect(gateway.attemptsAt(token).map(({ title }) => title)).toEqual([
    'Ben confirmed',
    'Legs with Ben',
    'Session cancelled',
  ]);
});

test('a phone that hangs holds up neither other phones nor later notices', async () => {
  const answer = gate<PushOutcome>();
  const { ana, ben, token } = await phoneThatAnswers(
    ...Array(600).fill(answer.opened)
  );
  const [tablet, bensPhone] = [await addPhone(ana), await addPhone(ben)];
  await queue(world, ana, ...Array(600).fill({}));
  await expect.poll(() => tries(tablet)).toBe(600);
  await queue(world, ben);
  await expect.poll(() => tries(bensPhone)).toBe(1);

  answer.open({ result: 'sent' });
  expect(await triesBy(token, [9000])).toEqual([600]);
});

test('what a crashed server had claimed goes out when its lease ends', async () => {
  const { ana, token } = await phoneThatAnswers();
  await queue(world, ana, { dueAt: after(600) });
  await claimDue({ ...world.ctx, clock: { now: () => after(600) } });
  expect(await triesBy(token, [9000])).toEqual([0]);

  await db.update(OutboxRow, { userId: ana.id }, { leasedUntil: new Date(0) });
  expect(await triesBy(token, [9000])).toEqual([1]);
});

test('a push whose record could not be written is not repeated', async () => {
  const answer = gate<PushOutcome>();
  const { ana, token } = await phoneThatAnswers(answer.opened);
  await queue(world, ana);
  await expect.poll(() => tries(token)).toBe(1);

  await db.query('ALTER TABLE outbox RENAME TO away');
  answer.open({ result: 'sent' });
  await world.catchUp();
  await db.query(
    `UPDATE away SET leased_until = NULL; ALTER TABLE away RENAME TO outbox`
  );
  expect(await triesBy(token, [600])).toEqual([1]);
});

test('a row that an action holds is recorded afterwards, and stops nothing', async () => {
  const answer = gate<PushOutcome>();
  const { ana, token } = await phoneThatAnswers(answer.opened);
  await queue(world, ana, {}, { dueAt: after(600) });
  await expect.poll(() => tries(token)).toBe(1);

  await db.transaction(async (action) => {
    await action.query(
      'SELECT FROM outbox WHERE leased_until IS NOT NULL FOR UPDATE'
    );
    answer.open({ result: 'sent' });
    expect(await triesBy(token, [600])).toEqual([2]);
  });
  await world.catchUp();
  expect(await db.countBy(OutboxRow, { userId: ana.id })).toBe(0);
});

test('with two servers and any failures, each phone accepts each notice exactly once', async () => {
  const second = await startDevServer({
    databaseUrl: world.databaseUrl,
    now: START,
    services,
  });
  onTestFinished(() => second.stop());
  const setClocks = (seconds: number) =>
    Promise.all(
      [world, second].map((server) => server.setClock(after(seconds)))
    );
  const script = fc.array(
    fc.constantFrom<PushOutcome | Error>(BUSY, new Error('reset')),
    { maxLength: 3 }
  );

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 1200 }),
      fc.array(script, { minLength: 1, maxLength: 3 }),
      async (count, scripts) => {
        await setClocks(0);
        const kim = await world.member();
        const phones = await Promise.all(scripts.map(() => addPhone(kim)));
        phones.forEach((token, at) =>
          gateway.answers.set(token, [...scripts[at]!])
        );
        await queue(world, kim, ...Array(count).fill({ dueAt: after(600) }));
        for (const seconds of [600, 1200, 1800, 2400, 3000])
          await setClocks(seconds);

        phones.forEach((token, at) => {
          const accepted = gateway.attemptsAt(token).slice(scripts[at]!.length);
          expect(accepted).toHaveLength(count);
          expect(new Set(accepted.map((push) => push.collapseId)).size).toBe(
            count
          );
        });
      }
    ),
    { numRuns: 6 }
  );
});
