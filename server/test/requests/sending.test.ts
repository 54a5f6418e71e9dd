import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { UserRow } from '../../src/db/entities';
import { expectRefusal, testWorld } from '../support/world';
import { ask, namesIn } from './support';

const world = await testWorld();

const crowd = (length: number) =>
  Promise.all(Array.from({ length }, () => world.member()));

async function memberAtLimit() {
  const me = await world.member();
  const sent = await Promise.all(
    (await crowd(20)).map((other) => ask(me, other))
  );
  return { me, sent };
}

test('case 9: of 25 requests sent at the same moment, exactly 20 go through', async () => {
  const me = await world.member();
  const outcomes = await Promise.all(
    (await crowd(25)).map((other) =>
      ask(me, other).then(
        ({ status }) => status,
        ({ code }) => code
      )
    )
  );
  expect(outcomes.sort()).toEqual([
    ...Array(5).fill('limit_reached'),
    ...Array(20).fill('pending'),
  ]);
  expect(await namesIn(me, 'sent')).toHaveLength(20);
});

test('case 9: two who ask each other at the same moment get one link, one chat and 5 points each', async () => {
  const [ana, ben] = await Promise.all([world.member(), world.member()]);
  const outcomes = await Promise.all([
    ask(ana, ben, { note: 'From Ana' }),
    ask(ben, ana, { note: 'From Ben' }),
  ]);
  const chatId = outcomes.find(({ status }) => status === 'accepted')!.chatId!;
  for (const member of [ana, ben]) {
    expect((await member.api.listBuddies()).items).toMatchObject([{ chatId }]);
    expect((await member.api.getMe()).points).toBe(5);
    expect(await namesIn(member, 'sent')).toEqual([]);
  }
  const { items } = await ana.api.listMessages({ id: chatId });
  expect(items.map(({ text }) => text).sort()).toEqual([
    'From Ana',
    'From Ben',
  ]);
});

test('neither withdrawing nor another time zone lifts the limit before the day ends', async () => {
  const { me, sent } = await memberAtLimit();
  const next = await world.member();
  await me.api.withdrawRequest(sent[0]!);
  await world.ctx.db.update(UserRow, me.id, { timeZone: 'Australia/Sydney' });

  await world.setClock('2027-02-01T23:59:00Z');
  await expectRefusal(ask(me, next), 'limit_reached', /20 requests/);
  await world.setClock('2027-02-02T00:00:00Z');
  expect(await me.api.getRequestAllowance()).toEqual({ left: 20 });
  expect(await ask(me, next)).toMatchObject({ status: 'pending' });
});

test('a crossing request works at the limit, and never counts toward it', async () => {
  const { me } = await memberAtLimit();
  const [admirer, third] = await Promise.all([world.member(), world.member()]);
  await ask(admirer, me);
  const crossing = await ask(me, admirer);
  expect(crossing.status).toBe('accepted');
  expect(await ask(me, admirer, { id: crossing.id })).toEqual(crossing);

  await ask(admirer, third);
  await ask(third, admirer);
  expect(await third.api.getRequestAllowance()).toEqual({ left: 20 });
  expect((await admirer.api.getMe()).points).toBe(5);
});

test('a hidden member sends and gets no new requests', async () => {
  const hidden = await world.member({ status: 'hidden' });
  const other = await world.member();
  await expectRefusal(ask(hidden, other), 'forbidden', /hidden/);
  await expectRefusal(ask(other, hidden), 'not_found');
});

test('a paused member can be asked only with their invite code', async () => {
  const paused = await world.member({ findableBy: 'nobody' });
  const other = await world.member();
  await expectRefusal(ask(other, paused), 'not_found');
  await expectRefusal(ask(other, paused, { inviteCode: 'wrong' }), 'not_found');

  const { code } = await paused.api.getInvite();
  expect(await ask(other, paused, { inviteCode: code })).toMatchObject({
    status: 'pending',
  });
});

test('a request that can’t be made is refused, and costs nothing', async () => {
  const [me, other] = await Promise.all([world.member(), world.member()]);
  const unfinished = await world.member({ mainPhotoId: null });
  await expectRefusal(ask(me, me), 'invalid_input');
  await expectRefusal(ask(me, { id: randomUUID() }), 'not_found');
  await expectRefusal(ask(me, unfinished), 'not_found');
  await expectRefusal(ask(unfinished, me), 'profile_incomplete');
  await expectRefusal(
    ask(me, other, { note: '💪'.repeat(141) }),
    'invalid_input',
    /140/
  );
  expect(await me.api.getRequestAllowance()).toEqual({ left: 20 });
});

test('a long list of requests comes in pages that lose nobody', async () => {
  const me = await world.member();
  const senders = await crowd(103);
  await Promise.all(senders.map((sender) => ask(sender, me)));

  const first = await me.api.listRequests();
  const second = await me.api.listRequests({ cursor: first.nextCursor });
  expect(
    [...first.items, ...second.items].map(({ user }) => user.id).sort()
  ).toEqual(senders.map(({ id }) => id).sort());
  await expectRefusal(me.api.listRequests({ cursor: 'junk' }), 'invalid_input');
});
