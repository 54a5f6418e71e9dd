import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { linkBuddies, type Member } from '../../../dev/src/driver/fixtures';
import { UserRow } from '../../src/db/entities';
import { writeCursor } from '../../src/http/paging';
import { ask } from '../requests/support';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

async function namesOf({ api }: Member) {
  return (await api.listBuddies()).items.map(({ user }) => user.displayName);
}

test('Ready Today comes first until midnight, then the latest message decides', async () => {
  const me = await world.member();
  for (const displayName of ['Ready', 'Earlier', 'Latest']) {
    const buddy = await world.member({ displayName });
    const chatId = await linkBuddies(world, me, buddy);
    await buddy.api.setReadyToday({ ready: displayName === 'Ready' });
    await (await world.connect(buddy)).say(chatId, `From ${displayName}`);
  }
  expect(await namesOf(me)).toEqual(['Ready', 'Latest', 'Earlier']);
  expect((await me.api.listBuddies()).items[0]).toMatchObject({
    user: { readyToday: true },
    lastMessage: { text: 'From Ready' },
    unreadCount: 1,
  });

  await world.setClock('2027-02-02T00:00:00Z');
  expect(await namesOf(me)).toEqual(['Latest', 'Earlier', 'Ready']);
});

test('a page holds 500 buddies, and the next one the rest', async () => {
  const me = await world.member();
  const now = world.ctx.clock.now();
  const others = Array.from({ length: 503 }, () => ({
    id: randomUUID(),
    createdAt: now,
    lastActiveAt: now,
  }));
  await world.ctx.db.insert(UserRow, others);
  await Promise.all(others.map((other) => linkBuddies(world, me, other)));

  const first = await me.api.listBuddies();
  const second = await me.api.listBuddies({ cursor: first.nextCursor });
  expect(first.items).toHaveLength(500);
  expect(
    [...first.items, ...second.items].map(({ user }) => user.id).sort()
  ).toEqual(others.map(({ id }) => id).sort());
  for (const cursor of ['junk', writeCursor([true, '-100000-01-01', me.id])])
    await expectRefusal(me.api.listBuddies({ cursor }), 'invalid_input');
});

test('removing a buddy cancels sessions and leaves the chat read-only, until they connect again', async () => {
  const { ana, ben, chatId } = await world.buddies();
  const phone = await world.connect(ben);
  await phone.say(chatId, 'Before');
  const session = await ben.api.proposeSession({
    id: randomUUID(),
    chatId,
    startAt: '2027-02-03T07:00:00Z',
    durationMin: 60,
    workoutType: 'Legs',
  });

  await ana.api.removeBuddy({ userId: ben.id });
  await ana.api.removeBuddy({ userId: ben.id });
  expect(await namesOf(ben)).toEqual([]);
  expect((await ben.api.getSession({ id: session.id })).status).toBe(
    'cancelled'
  );
  expect((await ben.api.listPastChats()).items).toMatchObject([
    { chatId, open: false, user: { displayName: 'Ana' } },
  ]);
  expect((await ana.api.listMessages({ id: chatId })).items.at(-1)?.text).toBe(
    'Before'
  );
  await expectRefusal(phone.say(chatId, 'Between'), 'forbidden');
  expect(phone.received('changed').flatMap(({ lists }) => lists)).toContain(
    'buddies'
  );

  expect(await ana.api.acceptRequest(await ask(ben, ana))).toMatchObject({
    chatId,
  });
  expect((await phone.say(chatId, 'After')).seq).toBe(3);
  expect((await ben.api.listPastChats()).items).toEqual([]);
});

test('a deleted member leaves a read-only chat with "Former member"', async () => {
  const { ana, ben, chatId } = await world.buddies();
  await (await world.connect(ben)).say(chatId, 'Goodbye');
  await ben.api.deleteAccount();

  expect(await namesOf(ana)).toEqual([]);
  expect(await ana.api.getChat({ id: chatId })).toMatchObject({
    open: false,
    user: { displayName: 'Former member', avatarUrl: null },
    lastMessage: { text: 'Goodbye' },
  });
  await expectRefusal(
    (await world.connect(ana)).say(chatId, 'Wait'),
    'forbidden'
  );
});

test('a suspended buddy gets no messages, and is back once that is undone', async () => {
  const { ana, ben, chatId } = await world.buddies({}, { status: 'suspended' });
  const phone = await world.connect(ana);
  expect(await namesOf(ana)).toEqual([]);
  await expectRefusal(phone.say(chatId, 'Hello?'), 'forbidden');

  await world.ctx.db.update(UserRow, ben.id, { status: 'active' });
  expect(await namesOf(ana)).toEqual(['Ben']);
  expect((await phone.say(chatId, 'Hello!')).seq).toBe(1);
});

test('a blocked chat stays gone after unblocking, and reopens when the two connect again', async () => {
  const { ana, ben, chatId } = await world.buddies();
  await (await world.connect(ben)).say(chatId, 'Before');
  await ana.api.block({ userId: ben.id });
  await ana.api.unblock({ userId: ben.id });
  for (const { api } of [ana, ben]) {
    expect((await api.listBuddies()).items).toEqual([]);
    expect((await api.listPastChats()).items).toEqual([]);
    await expectRefusal(api.getChat({ id: chatId }), 'not_found');
    await expectRefusal(api.listMessages({ id: chatId }), 'not_found');
  }

  await ben.api.acceptRequest(await ask(ana, ben));
  expect((await ana.api.listMessages({ id: chatId })).items).toMatchObject([
    { text: 'Before' },
  ]);
});
