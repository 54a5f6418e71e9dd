import type { Page } from '@playwright/test';

import { linkBuddies, type Member } from '../../dev/src/driver/fixtures';
import { issueToken } from '../../server/src/features/accounts/tokens';
import { expectBubbles, messageBox, openChatWith, say } from '../support/chat';
import { goOffline, goOnline, savedOnPhone } from '../support/network';
import { button, expect, shown, test } from '../support/test';

const PENDING = /^(Waiting for connection|Sending)$/;

async function stored({ api }: Member, chatId: string) {
  const { items } = await api.listMessages({ id: chatId });
  return items.map(({ text }) => text).reverse();
}

async function restartAs(page: Page, userId: string, token: string) {
  const login = JSON.stringify({ userId, token });
  await page.evaluate(`sessionStorage.login = ${JSON.stringify(login)}`);
  await page.reload();
}

test('acceptance 10: Offline send', async ({ world, openApp }) => {
  const { ana, ben, chatId } = await world.buddies();
  const anas = await openApp(ana);
  const bens = await openApp(ben);
  await openChatWith(anas, 'Ben');
  await openChatWith(bens, 'Ana');

  await goOffline(anas);
  await say(anas, 'I can bring a belt.');
  await expect(shown(anas, 'Waiting for connection')).toBeVisible();
  expect(await stored(ben, chatId)).toEqual([]);

  await goOnline(anas);
  await expectBubbles(bens, ['I can bring a belt.']);
  await expect(shown(anas, PENDING)).toBeHidden();
  await expectBubbles(anas, ['I can bring a belt.']);
});

test('case 16: a message whose acknowledgement is lost shows once on both phones', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const anas = await openApp(ana);
  let sends = 0;
  await anas.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    let deaf = false;
    socket.onMessage((frame) => {
      if (frame.includes('Only once')) deaf = ++sends === 1;
      server.send(frame);
    });
    server.onMessage((frame) => (deaf ? socket.close() : socket.send(frame)));
  });
  await anas.reload();
  const bens = await openApp(ben);
  await openChatWith(anas, 'Ben');
  await openChatWith(bens, 'Ana');

  await say(anas, 'Only once');
  await say(anas, 'And the next');
  for (const page of [bens, anas])
    await expectBubbles(page, ['Only once', 'And the next']);
  expect(sends).toBe(2);
  expect(await stored(ben, chatId)).toEqual(['Only once', 'And the next']);
});

test('case 17: messages typed offline keep their order through a restart', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  await (await world.connect(ben)).say(chatId, 'Count');
  const page = await openApp(ana);
  await openChatWith(page, 'Ben');
  await savedOnPhone(page, 'thread');
  await goOffline(page);
  for (const text of ['1', '2', '3']) await say(page, text);

  await page.reload();
  await openChatWith(page, 'Ben');
  await expectBubbles(page, ['Count', '1', '2', '3']);
  await expect(shown(page, PENDING)).toHaveCount(3);

  await messageBox(page).fill('4');
  await Promise.all([goOnline(page), button(page, 'Send').click()]);
  const all = ['Count', '1', '2', '3', '4'];
  await expect.poll(() => stored(ben, chatId)).toEqual(all);
  await expectBubbles(page, all);
});

test('case 18: 120 messages missed with the chat open all show, in order', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const bens = await world.connect(ben);
  await bens.say(chatId, 'Before');
  const page = await openApp(ana);
  await openChatWith(page, 'Ben');
  await expectBubbles(page, ['Before']);

  await goOffline(page);
  const missed = Array.from({ length: 120 }, (_, n) => `Missed ${n + 1}`);
  await Promise.all(missed.map((text) => bens.say(chatId, text)));
  await expectBubbles(page, ['Before']);
  await goOnline(page);
  const bubbles = page.getByRole('article');
  await expect(bubbles.first()).toHaveText('Missed 120');

  // Offline again, scrolling can only show what the reconnection fetched.
  await goOffline(page);
  const seen = new Set();
  await expect(async () => {
    for (const text of await bubbles.allTextContents()) seen.add(text);
    await bubbles.last().scrollIntoViewIfNeeded();
    expect([...seen].reverse()).toEqual(['Before', ...missed]);
  }).toPass({ timeout: 30_000 });
});

test('a queued message that is refused says why, can be copied or discarded, and holds up no other', async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await world.buddies();
  const maya = await world.member({ displayName: 'Maya' });
  const mayasChat = await linkBuddies(world, ana, maya);
  const page = await openApp(ana, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openChatWith(page, 'Ben');
  await goOffline(page);
  await say(page, 'Too late');
  await button(page, 'Back').click();
  await openChatWith(page, 'Maya');
  await say(page, 'In time');
  await button(page, 'Back').click();

  await ben.api.block({ userId: ana.id });
  await goOnline(page);
  await expect.poll(() => stored(maya, mayasChat)).toEqual(['In time']);
  await button(page, '1 message not sent').click();
  await expect(
    shown(page, 'Not sent. This chat isn’t available.')
  ).toBeVisible();
  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied.')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    'Too late'
  );
  await button(page, 'Discard').click();
  await expectBubbles(page, []);
});

test('the queue survives a 401, and no other account sees or sends it', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const page = await openApp(ana);
  await openChatWith(page, 'Ben');
  await goOffline(page);
  await say(page, 'From Ana');
  await ana.api.signOut();
  await goOnline(page);
  await expect(page.getByRole('heading', { name: 'Repfellow' })).toBeVisible();

  await restartAs(page, ben.id, ben.token);
  await openChatWith(page, 'Ana');
  await say(page, 'From Ben');
  await expect.poll(() => stored(ben, chatId)).toEqual(['From Ben']);
  await expectBubbles(page, ['From Ben']);

  await restartAs(page, ana.id, await issueToken(world.ctx, ana.id));
  await expect
    .poll(async () => (await ben.api.getChat({ id: chatId })).lastMessage)
    .toMatchObject({ seq: 2, text: 'From Ana', senderId: ana.id });
});
