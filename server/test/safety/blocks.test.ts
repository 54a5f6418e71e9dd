import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { UserRow } from '../../src/db/entities';
import {
  ask,
  confirmedSession,
  fileReport,
  outcomes,
  refusalOf,
} from '../accounts/support';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

const block = (blocker, { id }, inviteCode = undefined) =>
  blocker.api.block({ userId: id, inviteCode });
const blockedNames = async ({ api }) =>
  (await api.listBlocks()).items.map(({ displayName }) => displayName);

test('a block ends the link, the chat and coming sessions for both, on open sockets too', async () => {
  const pair = await world.buddies();
  const { ana, ben, chatId } = pair;
  const { id } = await confirmedSession(pair);
  const line = await world.connect(ben);
  const heard = [];
  line.socket.onAny((...event) => heard.push(event));

  await block(ana, ben);

  for (const [me, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    expect((await me.api.listBuddies()).items).toEqual([]);
    expect((await me.api.listPastChats()).items).toEqual([]);
    await expectRefusal(me.api.listMessages({ id: chatId }), 'not_found');
    await expectRefusal(me.api.getMember({ id: other.id }), 'not_found');
    await expectRefusal(ask(me, other), 'not_found');
    const { items } = await me.api.listSessions({ when: 'past' });
    expect(items).toMatchObject([{ id, status: 'cancelled' }]);
    expect(JSON.stringify(items)).toContain('Former member');
  }
  heard.push(await refusalOf(line.say(chatId, 'Hello?')));
  expect(JSON.stringify(heard)).toContain('cancelled');
  expect(JSON.stringify(heard)).not.toMatch(/block/i);
});

test('a block withdraws a request in either direction', async () => {
  const [kim, asker, asked] = [
    await world.member(),
    await world.member(),
    await world.member(),
  ];
  await ask(asker, kim);
  await ask(kim, asked);
  for (const other of [asker, asked]) {
    await block(kim, other);
    await kim.api.unblock({ userId: other.id });
  }
  for (const box of ['incoming', 'sent'])
    expect((await kim.api.listRequests({ box })).items).toEqual([]);
});

test('unblocking restores nothing, and connecting again reopens the chat', async () => {
  const { ana, ben, chatId } = await world.buddies();
  await (await world.connect(ana)).say(chatId, 'Hello');
  await block(ana, ben);
  await ben.api.unblock({ userId: ana.id });
  await expectRefusal(ben.api.getMember({ id: ana.id }), 'not_found');

  await ana.api.unblock({ userId: ben.id });
  expect((await ana.api.listBuddies()).items).toEqual([]);
  await expectRefusal(ana.api.listMessages({ id: chatId }), 'not_found');

  await ben.api.acceptRequest(await ask(ana, ben));
  expect((await ana.api.listMessages({ id: chatId })).items.at(-1).text).toBe(
    'Hello'
  );
});

test('a block that races an accept, itself and the other’s block leaves no buddies', async () => {
  const [ana, ben] = [await world.member(), await world.member()];
  const request = await ask(ana, ben);
  const [, ...blocks] = await outcomes([
    ben.api.acceptRequest(request),
    block(ana, ben),
    block(ana, ben),
    block(ben, ana),
  ]);
  expect(blocks).toEqual(['ok', 'ok', 'ok']);

  await ana.api.unblock({ userId: ben.id });
  await ben.api.unblock({ userId: ana.id });
  expect((await ana.api.listBuddies()).items).toEqual([]);
});

test('blocking or reporting someone whom I may not see answers as for nobody', async () => {
  const [kim, blocker] = [await world.member(), await world.member()];
  await block(blocker, kim);
  const unseen = await Promise.all(
    [
      { findableBy: 'nobody' },
      { status: 'hidden' },
      { status: 'suspended' },
      { mainPhotoId: null },
    ].map(world.member)
  );

  for (const act of [block, fileReport]) {
    const nobody = await refusalOf(act(kim, { id: randomUUID() }));
    expect(nobody.code).toBe('not_found');
    for (const other of [blocker, ...unseen])
      expect(await refusalOf(act(kim, other))).toEqual(nobody);
    await expectRefusal(act(kim, kim), 'invalid_input');
  }
});

test('someone whom I see by their invite can be reported and blocked', async () => {
  const [kim, ana, paused] = [
    await world.member(),
    await world.member(),
    await world.member({ displayName: 'Pat', findableBy: 'nobody' }),
  ];
  const { code } = await paused.api.getInvite();
  await fileReport(ana, paused, { inviteCode: code });
  await block(kim, paused, code);
  expect(await blockedNames(kim)).toEqual(['Pat']);
});

test.each([
  ['blocked me', ({ ana, ben }) => block(ben, ana), 'Former member'],
  [
    'deleted their account',
    ({ ben }) => ben.api.deleteAccount(),
    'Former member',
  ],
  [
    'removed me',
    ({ ana, ben }) => ben.api.removeBuddy({ userId: ana.id }),
    'Ben',
  ],
])('a past buddy who %s can be reported and blocked', async (_, part, name) => {
  const pair = await world.buddies({}, { findableBy: 'nobody' });
  await part(pair);
  await block(pair.ana, pair.ben);
  await fileReport(pair.ana, pair.ben);
  expect(await blockedNames(pair.ana)).toEqual([name]);
});

test('the blocked list shows nothing that happened after the block', async () => {
  const { ana, ben } = await world.buddies();
  await block(ana, ben);
  const before = await ana.api.listBlocks();

  await ben.api.setReadyToday({ ready: true });
  await world.ctx.db.update(UserRow, ben.id, {
    displayName: 'Benjamin',
    status: 'suspended',
  });
  await block(ana, ben);
  expect(await ana.api.listBlocks()).toEqual(before);
});

test('the blocked list comes in pages', async () => {
  const kim = await world.member();
  const others = await Promise.all(
    Array.from({ length: 35 }, () => world.member())
  );
  await Promise.all(others.map((other) => block(kim, other)));

  const first = await kim.api.listBlocks();
  const second = await kim.api.listBlocks({ cursor: first.nextCursor });
  const idsOf = (members) => members.map(({ id }) => id).sort();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(others));
  await expectRefusal(kim.api.listBlocks({ cursor: 'nope' }), 'invalid_input');
});
