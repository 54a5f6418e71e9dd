import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sendText } from '../../src/features/chat/send';
import { expectRefusal, testWorld } from '../support/world';
import { chatting, settled } from './support';

const world = await testWorld();

test('a message is stored, acknowledged, delivered to both and pushed to the other', async () => {
  const { ana, ben, chatId } = await chatting(world);
  await ben.api.registerDevice({ token: ben.id, platform: 'android' });
  const message = await ana.say(chatId, '  <b>Squats</b> 💪 ');

  expect(message).toMatchObject({
    seq: 1,
    senderId: ana.id,
    type: 'text',
    text: '<b>Squats</b> 💪',
    readBy: [ana.id],
  });
  await expect.poll(() => ben.received('message')).toEqual([message]);
  expect(ana.received('message')).toEqual([message]);
  expect((await ben.api.listMessages({ id: chatId })).items).toEqual([message]);
  await world.catchUp();
  expect(world.pushes.sentTo(ben.id)).toMatchObject([
    { type: 'message', title: 'Ana', body: message.text, data: { chatId } },
  ]);
});

test('case 16: a message sent again is stored, delivered and pushed once', async () => {
  const { ana, ben, chatId } = await chatting(world);
  await ben.api.registerDevice({ token: ben.id, platform: 'ios' });
  const reconnected = await world.connect(ana);
  const id = randomUUID();
  const [first, second] = await Promise.all([
    ana.say(chatId, 'Once', id),
    reconnected.say(chatId, 'Once', id),
  ]);

  expect(second).toEqual(first);
  await expectRefusal(ben.say(chatId, 'Not mine', id), 'invalid_input');
  expect(ben.received('message')).toEqual([first]);
  expect(ben.received('changed')).toEqual([{ lists: ['chats', 'buddies'] }]);
  await world.catchUp();
  expect(world.pushes.sentTo(ben.id)).toHaveLength(1);

  await ben.api.removeBuddy({ userId: ana.id });
  expect(await ana.say(chatId, 'Once', id)).toEqual(first);
});

test('bursts from both sides keep their order, and history pages through them all', async () => {
  const { ana, ben, chatId } = await chatting(world);
  const texts = Array.from({ length: 60 }, (_, n) => String(n));
  await Promise.all(
    [ana, ben].flatMap((who) => texts.map((text) => who.say(chatId, text)))
  );

  const history = [];
  let cursor;
  do {
    const page = await ana.api.listMessages({ id: chatId, cursor });
    history.unshift(...page.items.reverse());
    cursor = page.nextCursor as string | undefined;
  } while (cursor);

  expect(history.map(({ seq }) => seq)).toEqual(
    Array.from({ length: 120 }, (_, n) => n + 1)
  );
  for (const who of [ana, ben]) {
    const own = history.filter(({ senderId }) => senderId === who.id);
    expect(own.map(({ text }) => text)).toEqual(texts);
    await expect.poll(() => who.received('message')).toEqual(history);
  }
  const { items } = await ana.api.listMessages({ id: chatId, beforeSeq: 3 });
  expect(items.map(({ seq }) => seq)).toEqual([2, 1]);
});

test('any mix of sends and repeats at one moment stores each id once, with no gap', async () => {
  const pairs = [await world.buddies(), await world.buddies()];
  const seats = pairs.flatMap(({ ana, ben, chatId }) =>
    [ana, ben].map(({ id }) => ({ userId: id, chatId }))
  );
  const send = fc.record({ seat: fc.constantFrom(...seats), slot: fc.nat(9) });
  const stored = new Map();

  await fc.assert(
    fc.asyncProperty(
      fc.array(send, { minLength: 1, maxLength: 20 }),
      async (sends) => {
        const ids = Array.from({ length: 10 }, () => randomUUID());
        await Promise.all(
          sends.map(({ seat: { userId, chatId }, slot }) =>
            sendText(world.ctx, userId, {
              id: ids[slot]!,
              chatId,
              text: 'Hi',
            }).then(
              ({ message }) => {
                expect(message).toMatchObject({
                  ...stored.get(message.id),
                  senderId: userId,
                });
                stored.set(message.id, message);
              },
              (error) => expect(error.code).toBe('invalid_input')
            )
          )
        );
        expect(sends.filter(({ slot }) => !stored.has(ids[slot]))).toEqual([]);
      }
    ),
    { numRuns: 25 }
  );

  for (const { ana, chatId } of pairs) {
    const acknowledged = [...stored.values()].filter(
      (message) => message.chatId === chatId
    );
    expect((await ana.api.getChat({ id: chatId })).lastMessage?.seq).toBe(
      acknowledged.length
    );
  }
});

test('a message that the database rejects fails alone', async () => {
  const { ana, chatId } = await world.buddies();
  const outcomes = await Promise.allSettled(
    ['One', '\0', 'Two'].map((text) =>
      sendText(world.ctx, ana.id, { id: randomUUID(), chatId, text })
    )
  );
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test('a read covers all earlier messages, and never moves back', async () => {
  const { ana, ben, chatId } = await chatting(world);
  const first = await ana.say(chatId, 'One');
  const second = await ana.say(chatId, 'Two');
  await ana.say(chatId, 'Three');
  await ben.say(chatId, 'Typed offline');
  expect((await ben.api.getChat({ id: chatId })).unreadCount).toBe(3);

  for (const { id } of [second, first])
    await ben.socket.emitWithAck('read', { chatId, messageId: id });
  await settled(ana);
  expect(ana.received('read')).toMatchObject([
    { chatId, userId: ben.id, messageId: second.id },
  ]);
  expect((await ben.api.getChat({ id: chatId })).unreadCount).toBe(1);
  expect((await ana.api.getChat({ id: chatId })).partnerRead?.seq).toBe(2);
  const { items } = await ana.api.listMessages({ id: chatId });
  expect(items.map(({ readBy }) => readBy)).toEqual([
    [ben.id],
    [ana.id],
    [ana.id, ben.id],
    [ana.id, ben.id],
  ]);
});

test('typing reaches the buddy alone', async () => {
  const { ana, ben, chatId } = await chatting(world);
  await ana.socket.emitWithAck('typing', { chatId });
  await expect
    .poll(() => ben.received('typing'))
    .toEqual([{ chatId, userId: ana.id }]);
  expect(ana.received('typing')).toEqual([]);
});
