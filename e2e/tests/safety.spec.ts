import { SessionRow } from '@repfellow/server/db/entities';

import { fileReport } from '../../dev/src/driver/accounts';
import { sessionRow } from '../../dev/src/driver/sessions';
import {
  button,
  expect,
  field,
  heading,
  inSheet,
  openTab,
  shown,
  test,
} from '../support/test';

test('acceptance 9: Blocking', async ({ world, openApp }) => {
  const { ana, ben, chatId } = await world.buddies();
  await world.member({ displayName: 'Cleo' });
  await world.ctx.db.insert(
    SessionRow,
    sessionRow({
      chatId,
      proposerId: ana.id,
      inviteeId: ben.id,
      startAt: new Date('2027-02-02T07:00:00Z'),
    })
  );
  await (await world.connect(ben)).say(chatId, 'See you at seven');
  const [anaPage, benPage] = [await openApp(ana), await openApp(ben)];
  for (const page of [anaPage, benPage]) {
    await openTab(page, 'Buddies');
    await expect(shown(page, 'See you at seven')).toBeVisible();
  }

  await button(anaPage, 'More about Ben').click();
  await inSheet(anaPage, 'Block').click();
  await expect(heading(anaPage, 'Block Ben?')).toBeVisible();
  await inSheet(anaPage, 'Block').click();

  for (const page of [anaPage, benPage]) {
    await expect(heading(page, 'Buddies')).toBeVisible();
    await expect(shown(page, 'See you at seven')).toBeHidden();
    await openTab(page, 'Schedule');
    await page.getByRole('tab', { name: 'Past' }).click();
    await expect(shown(page, /^Cancelled$/)).toBeVisible();
    await expect(shown(page, 'Former member')).toBeVisible();
    await openTab(page, 'Discover');
    await expect(button(page, 'Connect with Cleo')).toBeVisible();
    await expect(button(page, /^Connect with/)).toHaveCount(1);
  }
});

test('a blocked member can be unblocked in Settings', async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await world.buddies();
  await ana.api.block({ userId: ben.id });
  const page = await openApp(ana);
  await openTab(page, 'Me');
  await button(page, 'Settings').click();
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock Ben').click();
  await inSheet(page, 'Unblock').click();

  await expect(shown(page, 'You haven’t blocked anyone')).toBeVisible();
  expect((await ana.api.getMember({ id: ben.id })).displayName).toBe('Ben');
});

test('acceptance 11: Report threshold', async ({ world, openApp }) => {
  const { ana, ben } = await world.buddies();
  const max = await world.member({ displayName: 'Max' });
  await fileReport(ana, max);
  await fileReport(ben, max);
  const page = await openApp(await world.member());

  await button(page, /^Max, /).click();
  await button(page, 'More options').click();
  await inSheet(page, 'Report').click();
  await expect(shown(page, 'last 20 messages')).toBeVisible();
  await page.getByRole('radio', { name: 'Fake profile' }).click();
  await field(page, 'What happened? (optional)').fill('Not his own photo');
  await inSheet(page, 'Send report').click();
  await expect(inSheet(page, 'Block')).toBeVisible();
  await inSheet(page, 'Not now').click();
  await button(page, 'Back').click();

  await expect(button(page, 'Connect with Ana')).toBeVisible();
  await expect(button(page, 'Connect with Max')).toBeHidden();
  const { items } = await (await world.member()).api.discover();
  expect(items.map(({ displayName }) => displayName).sort()).toEqual([
    'Ana',
    'Ben',
    'Kim',
  ]);
});

test('a moderator reviews a report, suspends the member and restores them', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies(
    {},
    { bio: 'Ask me for a code' }
  );
  await (await world.connect(ben)).say(chatId, 'Buy my powder');
  const benPage = await openApp(ben);
  const page = await openApp(
    await world.member({ displayName: 'Sam', role: 'moderator' })
  );
  await openTab(benPage, 'Me');
  await expect(button(benPage, 'Settings')).toBeVisible();
  await expect(button(benPage, 'Moderation')).toBeHidden();
  await openTab(page, 'Me');
  await button(page, 'Moderation').click();
  await expect(shown(page, 'No open reports')).toBeVisible();

  await fileReport(ana, ben, { text: 'He only sells' });
  await button(page, /He only sells/).click();
  await expect(shown(page, 'Ask me for a code')).toBeVisible();
  await expect(shown(page, 'Buy my powder')).toBeVisible();
  await button(page, 'Suspend').click();
  await inSheet(page, 'Suspend').click();
  await expect(shown(page, 'No open reports')).toBeVisible();
  await expect(heading(benPage, 'Repfellow')).toBeVisible();

  await page.getByRole('tab', { name: 'Restricted' }).click();
  await expect(shown(page, 'Suspended by Sam')).toBeVisible();
  await button(page, 'Restore Ben').click();
  await inSheet(page, 'Restore').click();
  await expect(shown(page, 'Nobody is hidden or suspended')).toBeVisible();
  expect((await ana.api.listBuddies()).items).toHaveLength(1);
});
