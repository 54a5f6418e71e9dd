import { randomUUID } from 'node:crypto';
import { EVENTS_PER_MINUTE } from '@repfellow/contract';
import { expect, test } from 'vitest';

import { UserRow } from '../../src/db/entities';
import { afterDays } from '../requests/support';
import { expectRefusal, testWorld } from '../support/world';
import { chatting, settled } from './support';

const world = await testWorld({ rateLimits: true });

const eventsAbout = (chatId: string, messageId: string) =>
  Object.entries({
    message: { id: randomUUID(), chatId, text: 'Hello' },
    typing: { chatId },
    read: { chatId, messageId },
  });

test('an outsider can’t write, type, mark or read in a chat', async () => {
  const { ana, chatId } = await chatting(world);
  const { ana: outsider, chatId: ownChatId } = await chatting(world);
  const { id } = await ana.say(chatId, 'Private');
  for (const [event, payload] of [
    ...eventsAbout(chatId, id),
    ['read', { chatId: ownChatId, messageId: id }] as const,
  ]) {
    expect(await outsider.socket.emitWithAck(event, payload)).toMatchObject({
      error: { code: 'not_found' },
    });
  }
  await expectRefusal(outsider.api.listMessages({ id: chatId }), 'not_found');
  await expectRefusal(outsider.api.getChat({ id: chatId }), 'not_found');
  expect(outsider.received('message')).toEqual([]);
});

test('a block holds at once on open sockets, and reads like a chat that never was', async () => {
  const { ana, ben, chatId } = await chatting(world);
  const before = await ana.say(chatId, 'Before');
  await ana.api.block({ userId: ben.id });

  const unknown = await ben.socket.emitWithAck('typing', {
    chatId: randomUUID(),
  });
  for (const { socket } of [ana, ben]) {
    for (const [event, payload] of eventsAbout(chatId, before.id))
      expect(await socket.emitWithAck(event, payload)).toEqual(unknown);
  }
  for (const member of [ana, ben]) {
    await settled(member);
    expect(member.received('message')).toEqual([before]);
    expect([...member.received('typing'), ...member.received('read')]).toEqual(
      []
    );
  }
});

test('a send that arrives while a block is being written is refused', async () => {
  const { ana, ben, chatId } = await chatting(world);
  const { db } = world.ctx;
  const waitingForLocks = (count: number) =>
    expect
      .poll(() =>
        db.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
      )
      .toHaveLength(count);

  // Holding the chat's row stops the block just short of its commit.
  const race = await db.transaction(async (holder) => {
    await holder.query('SELECT FROM chats WHERE id = $1 FOR UPDATE', [chatId]);
    const block = ana.api.block({ userId: ben.id });
    await waitingForLocks(1);
    const send = expectRefusal(ben.say(chatId, 'Last word'), 'not_found');
    await waitingForLocks(2);
    return [block, send];
  });
  await Promise.all(race);
  await settled(ana);
  expect(ana.received('message')).toEqual([]);
});

test('a malformed or oversized event is refused, and the socket carries on', async () => {
  const { ana, chatId } = await chatting(world);
  const texts = [
    '',
    ' \n ',
    'a\0b',
    'half \ud83d',
    'x'.repeat(1001),
    'x'.repeat(500_000),
    7,
  ];
  const payloads = [
    null,
    'text',
    [],
    { chatId: 'x' },
    ...texts.map((text) => ({ id: randomUUID(), chatId, text })),
  ];
  for (const event of ['message', 'read', 'constructor', 'error']) {
    for (const payload of payloads) {
      ana.socket.emit(event, payload);
      expect(await ana.socket.emitWithAck(event, payload)).toMatchObject({
        error: { code: 'invalid_input' },
      });
    }
  }
  expect((await ana.say(chatId, '💪'.repeat(1000))).seq).toBe(1);
});

test('an event of over a megabyte closes only its own socket', async () => {
  const { ana, ben, chatId } = await chatting(world);
  await expect(ana.say(chatId, 'x'.repeat(2_000_000))).rejects.toThrow(
    /disconnected/
  );
  expect((await ben.say(chatId, 'Still here')).seq).toBe(1);
});

test('a flood is refused with the time to wait, and leaves other events and members alone', async () => {
  const { ana, ben, chatId } = await chatting(world);
  const answers = await Promise.all(
    Array.from({ length: EVENTS_PER_MINUTE.typing + 2 }, () =>
      ana.socket.emitWithAck('typing', { chatId })
    )
  );
  expect(answers.filter(({ error }) => error)).toMatchObject(
    Array(2).fill({
      error: { code: 'rate_limited', retryAfterMs: expect.any(Number) },
    })
  );
  expect((await ana.say(chatId, 'Hello')).seq).toBe(1);
  expect(await ben.socket.emitWithAck('typing', { chatId })).toEqual({});
});

test('using a socket counts as activity and keeps its token alive; leaving it idle does not', async () => {
  const { ana, ben, chatId } = await chatting(world);
  for (const { say } of [ana, ben]) await say(chatId, 'Day 0');
  await world.setClock(afterDays(89));
  await ana.say(chatId, 'Day 89');
  const { lastActiveAt } = await world.ctx.db.findOneByOrFail(UserRow, {
    id: ana.id,
  });
  expect(+lastActiveAt).toBeGreaterThanOrEqual(+afterDays(89));

  await world.setClock(afterDays(91));
  expect((await ana.api.getMe()).id).toBe(ana.id);
  await expectRefusal(ben.say(chatId, 'Day 91'), 'unauthenticated');
  await expect.poll(() => ben.socket.connected).toBe(false);
});

test('a socket needs a token', async () => {
  for (const token of ['', 'made-up']) {
    await expect(world.connect({ token })).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  }
});
