import { randomUUID } from 'node:crypto';

import type { Member } from '../../dev/src/driver/fixtures';
import { expectBubbles } from '../support/chat';
import { button, expect, openTab, shown, test } from '../support/test';

const ask = (from: Member, to: Member, note = '') =>
  from.api.sendRequest({ id: randomUUID(), toId: to.id, note });

test('acceptance 3: Mutual requests', async ({ world, openApp }) => {
  const ana = await world.member({ displayName: 'Ana' });
  const ben = await world.member({ displayName: 'Ben' });
  const anas = await openApp(ana);
  const bens = await openApp(ben);
  await button(bens, 'Connect with Ana').click();

  await button(anas, 'Connect with Ben').click();
  await button(anas, 'Send request').click();
  await openTab(anas, 'Requests');
  await anas.getByRole('tab', { name: 'Sent' }).click();
  await expect(button(anas, 'Withdraw')).toBeVisible();

  await button(bens, 'Send request').click();
  await expect(button(anas, 'Withdraw')).toBeHidden();
  await openTab(anas, 'Buddies');
  await expect(button(anas, /^Ben, New buddy/)).toBeVisible();
  await openTab(bens, 'Buddies');
  await expect(button(bens, /^Ana, New buddy/)).toBeVisible();
});

test('acceptance 4: Daily request limit', async ({ world, openApp }) => {
  const me = await world.member();
  for (let sent = 0; sent < 20; sent++) await ask(me, await world.member());
  const maya = await world.member({ displayName: 'Maya' });

  const page = await openApp(me);
  await button(page, 'Connect with Maya').click();
  await expect(shown(page, /20 requests/)).toBeVisible();
  expect((await maya.api.listRequests()).items).toEqual([]);
});

test('requests arrive live under a badge, and are declined, accepted, withdrawn or left to expire', async ({
  world,
  openApp,
}) => {
  const me = await world.member();
  const page = await openApp(me);
  await openTab(page, 'Requests');
  await expect(shown(page, 'No requests right now')).toBeVisible();

  await ask(await world.member({ displayName: 'Tom' }), me);
  await expect(
    page.getByRole('tab', { name: 'Requests, 1 waiting' })
  ).toBeVisible();
  await button(page, 'Decline').click();
  await expect(shown(page, 'No requests right now')).toBeVisible();

  await ask(await world.member({ displayName: 'Maya' }), me, 'Need a spotter?');
  await button(page, 'Accept').click();
  await button(page, /Say hello/).click();
  await expectBubbles(page, ['Need a spotter?']);
  await button(page, 'Back').click();

  await ask(me, await world.member({ displayName: 'Noor' }));
  await page.getByRole('tab', { name: 'Sent' }).click();
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw request').click();
  await expect(shown(page, 'Nothing waits for an answer')).toBeVisible();

  await ask(me, await world.member({ displayName: 'Ade' }));
  await expect(shown(page, 'Open until Mon 15 Feb')).toBeVisible();
  await world.setClock('2027-02-15T10:00:00Z');
  await expect(shown(page, 'Nothing waits for an answer')).toBeVisible();
});
