import { NOTICE_TYPES } from '@repfellow/contract';
import { expect, test, vi } from 'vitest';

import { sessionRow } from '../../../dev/src/driver/sessions';
import { startDevServer } from '../../../dev/src/server/startDevServer';
import type { PushOutcome } from '../../src/adapters/push/gateway';
import { transact } from '../../src/context';
import {
  BlockRow,
  OutboxRow,
  SessionRow,
  UserRow,
} from '../../src/db/entities';
import { withdrawNoticesOf } from '../../src/features/notifications/outbox';
import { testWorld } from '../support/world';
import { addPhone, after, bannersOf, gate, queue } from './support';

const world = await testWorld();
const { db } = world.ctx;
const HOUR = 3600;

/** Ana's phone, and her confirmed session with Ben in two hours. */
async function planned() {
  const { ana, ben, chatId } = await world.buddies();
  const startAt = after(2 * HOUR);
  const session = sessionRow({
    chatId,
    proposerId: ana.id,
    inviteeId: ben.id,
    startAt,
  });
  await db.insert(SessionRow, session);
  const token = await addPhone(ana);
  const data = { sessionId: session.id };
  return {
    ana,
    ben,
    data,
    reminder: {
      type: 'reminder',
      data,
      dueAt: after(HOUR),
      expiresAt: startAt,
    } as const,
    pushes: () => world.pushes.sentTo(token),
  };
}

test('a notice reaches each phone and the open app once, and leaves no row', async () => {
  const { ana, chatId } = await world.buddies();
  const phones = [await addPhone(ana), await addPhone(ana)];
  const app = await world.connect(ana);
  await queue(world, ana, { data: { chatId } });
  await world.catchUp();
  await world.setClock(after(HOUR));

  const [banner, ...repeats] = await bannersOf(world, app);
  const { id, ...content } = banner!;
  expect(repeats).toEqual([]);
  expect(content).toEqual({
    type: 'message',
    title: 'Ben',
    body: 'Squats at six?',
    data: { chatId },
  });
  for (const token of phones) {
    expect(world.pushes.sentTo(token)).toMatchObject([
      { ...content, collapseId: id },
    ]);
  }
  expect(await db.countBy(OutboxRow, { userId: ana.id })).toBe(0);
});

test('a member with no phone still gets the banner', async () => {
  const kim = await world.member();
  const app = await world.connect(kim);
  await queue(world, kim);
  await expect.poll(() => app.received('notice')).toHaveLength(1);
});

test('a backlog of several batches goes out whole and in order', async () => {
  const { ana, pushes } = await planned();
  const bodies = Array.from({ length: 1200 }, (_, index) => String(index));
  await queue(
    world,
    ana,
    ...bodies.map((body) => ({ body, dueAt: after(HOUR + Number(body)) }))
  );
  await world.setClock(after(2 * HOUR));
  expect(pushes().map(({ body }) => body)).toEqual(bodies.reverse());
});

test('a server that stops records the push under way, and the next sends the rest', async () => {
  const { ana, reminder, pushes } = await planned();
  await queue(world, ana, { dueAt: after(600) }, reminder);
  const answer = gate<PushOutcome>();
  const send = vi.fn(() => answer.opened);
  const leaving = await startDevServer({
    databaseUrl: world.databaseUrl,
    now: after(600).toISOString(),
    services: { pushGateway: { send } },
  });
  await expect.poll(() => send).toHaveBeenCalledOnce();

  const stopped = leaving.stop();
  await world.catchUp();
  answer.open({ result: 'sent' });
  await stopped;
  await world.setClock(after(HOUR));

  expect(pushes()).toMatchObject([{ type: 'reminder' }]);
  expect(await db.countBy(OutboxRow, { userId: ana.id })).toBe(0);
});

test.each([
  ['buddies', ['request', 'buddy', 'ready_today']],
  ['messages', ['message', 'session']],
  ['reminders', ['reminder', 'mark_done']],
])(
  'the %s switch silences %j, even if queued before',
  async (name, silenced) => {
    const { ana, reminder, pushes } = await planned();
    const app = await world.connect(ana);
    await queue(
      world,
      ana,
      ...NOTICE_TYPES.map((type) => ({ ...reminder, type }))
    );
    await ana.api.setNoticeSwitches({ [name]: false });
    await world.setClock(after(HOUR));

    const rest = NOTICE_TYPES.filter((type) => !silenced.includes(type)).sort();
    for (const got of [pushes(), await bannersOf(world, app)]) {
      expect(got.map(({ type }) => type).sort()).toEqual(rest);
    }
  }
);

test.each([
  ['not before its time', HOUR - 300, 0],
  ['at its time', HOUR, 1],
  ['late, after an outage', 2 * HOUR - 300, 1],
  ['not once the session has begun', 2 * HOUR, 0],
])('a reminder goes out %s', async (_, seconds, count) => {
  const { ana, reminder, pushes } = await planned();
  await queue(world, ana, reminder);
  await world.setClock(after(seconds));
  expect(pushes()).toHaveLength(count);
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['moved', { startAt: after(2 * HOUR + 60) }],
] as const)(
  'a reminder left behind for a %s session is dropped',
  async (_, change) => {
    const { ana, data, reminder, pushes } = await planned();
    await queue(world, ana, reminder);
    await db.update(SessionRow, data.sessionId, change);
    await world.setClock(after(HOUR));

    expect(pushes()).toEqual([]);
    expect(await db.countBy(OutboxRow, { userId: ana.id })).toBe(0);
  }
);

test.each([
  ['ben', 1],
  ['ana', 0],
] as const)(
  'once %s has marked Done, Ana gets %i prompt',
  async (who, count) => {
    const plan = await planned();
    const { ana, data, pushes } = plan;
    await queue(world, ana, {
      type: 'mark_done',
      data,
      dueAt: after(3 * HOUR),
    });
    await db.update(SessionRow, data.sessionId, { doneBy: [plan[who].id] });
    await world.setClock(after(3 * HOUR));
    expect(pushes()).toHaveLength(count);
  }
);

const block = (blockerId: string, blockedId: string) =>
  db.insert(BlockRow, { blockerId, blockedId, createdAt: after(0) });

test.each<[string, (ana: string, ben: string) => Promise<unknown>]>([
  ['Ana blocks him', (ana, ben) => block(ana, ben)],
  ['he blocks Ana', (ana, ben) => block(ben, ana)],
  [
    'he is suspended',
    (_, ben) => db.update(UserRow, ben, { status: 'suspended' }),
  ],
  [
    'they are withdrawn',
    (ana, ben) => transact(world.ctx, (tx) => withdrawNoticesOf(tx, ben, ana)),
  ],
])('of Ben’s notices only a cancellation arrives after %s', async (_, part) => {
  const { ana, ben, data, pushes } = await planned();
  const kim = await world.member();
  const dueAt = after(HOUR);
  await queue(
    world,
    ana,
    { dueAt, fromId: ben.id },
    { dueAt, fromId: kim.id, title: 'Kim' },
    { dueAt, data, type: 'session', title: 'Session cancelled' }
  );
  await part(ana.id, ben.id);
  await world.setClock(dueAt);

  expect(pushes().map(({ title }) => title)).toEqual([
    'Session cancelled',
    'Kim',
  ]);
});
