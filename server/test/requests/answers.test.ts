import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { expectRefusal, testWorld } from '../support/world';
import { afterDays, ask, namesIn } from './support';

const world = await testWorld();

async function strangers() {
  const [ana, ben] = await Promise.all([
    world.member({ displayName: 'Ana' }),
    world.member({ displayName: 'Ben' }),
  ]);
  for (const { api, id } of [ana, ben])
    await api.registerDevice({ token: id, platform: 'ios' });
  return { ana, ben };
}

async function pushesTo({ id }: { id: string }) {
  await world.catchUp();
  return world.pushes.sentTo(id).map(({ type }) => type);
}

test('accepting makes buddies, opens the chat with the note and gives each 5 points', async () => {
  const { ana, ben } = await strangers();
  const { id, status } = await ask(ana, ben, { note: '  Need a spotter? ' });
  expect(status).toBe('pending');
  expect(await namesIn(ana, 'sent')).toEqual(['Ben']);
  expect(await namesIn(ben, 'incoming')).toEqual(['Ana']);
  expect(await pushesTo(ben)).toEqual(['request']);

  const answers = await Promise.all([
    ben.api.acceptRequest({ id }),
    ben.api.acceptRequest({ id }),
  ]);
  expect(answers[1]).toEqual(answers[0]);
  const chatId = answers[0].chatId!;
  for (const [me, other] of [
    [ana, ben],
    [ben, ana],
  ] as const) {
    expect((await me.api.listBuddies()).items).toMatchObject([
      { chatId, user: { id: other.id } },
    ]);
    expect((await me.api.listMessages({ id: chatId })).items).toMatchObject([
      { seq: 1, senderId: ana.id, text: 'Need a spotter?' },
    ]);
    expect((await me.api.getMe()).points).toBe(5);
  }
  expect(await namesIn(ben, 'incoming')).toEqual([]);
  expect(await pushesTo(ana)).toEqual(['buddy']);
  await expectRefusal(ask(ana, ben), 'invalid_state', /already buddies/);
});

test('nobody is notified of a decline, and the one who declined can still ask', async () => {
  const { ana, ben } = await strangers();
  await ben.api.declineRequest(await ask(ana, ben));
  expect(await pushesTo(ana)).toEqual([]);
  expect(await ask(ben, ana)).toMatchObject({ status: 'pending' });
  expect(await ask(ana, ben)).toMatchObject({ status: 'accepted' });
});

test.each([
  { end: 'declined', days: 30 },
  { end: 'withdrawn', days: 7 },
  { end: 'left to expire', days: 21 },
])(
  'a request that was $end can be made again on day $days',
  async ({ end, days }) => {
    const { ana, ben } = await strangers();
    const request = await ask(ana, ben);
    if (end === 'declined') await ben.api.declineRequest(request);
    if (end === 'withdrawn') await ana.api.withdrawRequest(request);

    await world.setClock(afterDays(days, -1));
    await expectRefusal(ask(ana, ben), 'too_soon');
    await world.setClock(afterDays(days, 1));
    expect(await ask(ana, ben)).toMatchObject({ status: 'pending' });
  }
);

test('a request expires after 14 days, and one from the other side is then new', async () => {
  const { ana, ben } = await strangers();
  const request = await ask(ana, ben);
  await world.setClock(afterDays(14, -1));
  expect(await namesIn(ben, 'incoming')).toEqual(['Ana']);

  await world.setClock(afterDays(14, 1));
  expect(await namesIn(ben, 'incoming')).toEqual([]);
  await expectRefusal(
    ben.api.acceptRequest(request),
    'invalid_state',
    /expired/
  );
  expect(await ask(ben, ana)).toMatchObject({ status: 'pending' });
});

test('each answer belongs to one side, and outsiders find no request', async () => {
  const { ana, ben } = await strangers();
  const request = await ask(ana, ben);
  await expectRefusal(ana.api.acceptRequest(request), 'forbidden');
  await expectRefusal(ana.api.declineRequest(request), 'forbidden');
  await expectRefusal(ben.api.withdrawRequest(request), 'forbidden');
  await expectRefusal(
    (await world.member()).api.acceptRequest(request),
    'not_found'
  );
});

test('of an accept and a withdrawal at the same moment, one wins', async () => {
  const { ana, ben } = await strangers();
  const request = await ask(ana, ben);
  const [accepted, withdrawn] = await Promise.allSettled([
    ben.api.acceptRequest(request),
    ana.api.withdrawRequest(request),
  ]);
  const won = accepted.status === 'fulfilled';
  expect(won ? withdrawn : accepted).toMatchObject({
    reason: { code: 'invalid_state' },
  });
  expect((await ana.api.listBuddies()).items).toHaveLength(won ? 1 : 0);
});

test('an id sent again has no second effect, and is refused from anyone else', async () => {
  const { ana, ben } = await strangers();
  const id = randomUUID();
  expect(
    await Promise.all([ask(ana, ben, { id }), ask(ana, ben, { id })])
  ).toEqual(Array(2).fill({ id, status: 'pending' }));
  await expectRefusal(ask(ana, ben), 'invalid_state');
  await expectRefusal(ask(ben, ana, { id }), 'invalid_input');
  await expectRefusal(ask(await world.member(), ben, { id }), 'invalid_input');
  expect(await ana.api.getRequestAllowance()).toEqual({ left: 19 });
  expect(await namesIn(ben, 'incoming')).toEqual(['Ana']);
  expect(await pushesTo(ben)).toEqual(['request']);
});

test('a block withdraws the request, and unblocking does not bring it back', async () => {
  const { ana, ben } = await strangers();
  const request = await ask(ana, ben);
  await ana.api.block({ userId: ben.id });
  await expectRefusal(ben.api.acceptRequest(request), 'not_found');
  await expectRefusal(ask(ben, ana), 'not_found');

  await ana.api.unblock({ userId: ben.id });
  expect(await namesIn(ben, 'incoming')).toEqual([]);
  await expectRefusal(ben.api.acceptRequest(request), 'invalid_state');
});
