import { expectBubbles, messageBox, openChatWith, say } from '../support/chat';
import { savedOnPhone } from '../support/network';
import { button, expect, openTab, shown, test } from '../support/test';

test('acceptance 8: Ready Today', async ({ world, openApp }) => {
  const { ana, ben } = await world.buddies();
  const buddys = await openApp(ben);
  await openTab(buddys, 'Buddies');
  const anas = await openApp(ana);
  await openTab(anas, 'Buddies');
  const toggle = anas.getByRole('switch', { name: 'Ready Today' });
  await toggle.click();
  await expect(toggle).toBeChecked();

  const strangers = await openApp(await world.member());
  await world.setClock('2027-02-01T23:50:00Z');
  for (const page of [strangers, buddys])
    await expect(button(page, /^Ana,/).getByText('Ready Today')).toBeVisible();
  await expect(button(buddys, 'Train today with Ana')).toBeVisible();

  await world.setClock('2027-02-02T00:00:01Z');
  for (const page of [strangers, buddys])
    await expect(button(page, /^Ana,/)).not.toContainText('Ready Today');
  await expect(button(buddys, 'Train today with Ana')).toBeHidden();
  await expect(toggle).not.toBeChecked();
});

test('two buddies see unread counts, read state and typing, and no banner for the open chat', async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await world.buddies();
  const anas = await openApp(ana);
  await openChatWith(anas, 'Ben');
  await say(anas, '<b>Squats</b> at seven?');
  await expect(shown(anas, /^Sent 09:/)).toBeVisible();

  const bens = await openApp(ben);
  await bens.getByRole('tab', { name: 'Buddies, 1 waiting' }).click();
  await button(bens, /^Ana, 1 unread, <b>Squats/).click();
  await expect(shown(anas, /^Read 09:/)).toBeVisible();

  await messageBox(bens).fill('Yes');
  await expect(shown(anas, 'typing…')).toBeVisible();
  await button(bens, 'Send').click();
  await expect(shown(bens, /^Read 09:/)).toBeVisible();
  await world.setClock('2027-02-02T09:00:00Z');
  await expect(shown(anas, 'Yesterday')).toBeVisible();
  await expectBubbles(anas, ['<b>Squats</b> at seven?', 'Yes']);
  expect(await shown(anas, /^Yes$/).count()).toBe(1);
  await expect(shown(anas, 'typing…')).toBeHidden();

  await button(bens, 'Back').click();
  await expect(button(bens, /^Ana, You: Yes/)).toBeVisible();
  await say(anas, 'Great');
  await expect(button(bens, /^Ana, 1 unread, Great/)).toBeVisible();
});

test('a draft survives a restart, and one that is too long is kept but not sent', async ({
  world,
  openApp,
}) => {
  const page = await openApp((await world.buddies()).ana);
  await openChatWith(page, 'Ben');
  await messageBox(page).fill('💪'.repeat(1001));
  await savedOnPhone(page, '💪');

  await page.reload();
  await openChatWith(page, 'Ben');
  await expect(shown(page, '1001 / 1000')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await say(page, '💪'.repeat(1000));
  await expect(shown(page, /^Sent/)).toBeVisible();
  await expect(messageBox(page)).toBeEmpty();
});

test('removing a buddy asks first and leaves a read-only chat, which a block takes away', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  await (await world.connect(ben)).say(chatId, 'See you');
  const page = await openApp(ana);
  await openTab(page, 'Buddies');
  await button(page, 'More about Ben').click();
  await button(page, 'Remove buddy').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No buddies yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Past chats' }).click();
  await button(page, /^Ben,/).click();
  await expectBubbles(page, ['See you']);
  await expect(shown(page, /read-only/)).toBeVisible();
  await expect(messageBox(page)).toBeHidden();

  await ben.api.block({ userId: ana.id });
  await expect(shown(page, 'This chat isn’t available.')).toBeVisible();
  await expectBubbles(page, []);
});
