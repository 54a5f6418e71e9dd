import { readFile } from 'node:fs/promises';

import { linkBuddies } from '../../dev/src/driver/fixtures';
import { openChatWith } from '../support/chat';
import {
  cards,
  confirmed,
  openSession,
  pickStart,
  proposed,
  waitingForMe,
} from '../support/planning';
import { noticeBanner, pushesOf } from '../support/pushes';
import { button, choice, expect, openTab, shown, test } from '../support/test';

test('acceptance 5: Session proposal and confirm', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  const [ana, ben] = [await openApp(pair.ana), await openApp(pair.ben)];
  await openChatWith(ben, 'Ana');
  await openChatWith(ana, 'Ben');

  await button(ana, 'Plan workout').click();
  await button(ana, 'Mon 8 Feb, 07:00').click();
  await pickStart(ana, '2 February', '07:00');
  await button(ana, 'Use Tue 2 Feb, 07:00').click();
  await choice(ana, 'Legs').click();
  await button(ana, 'Propose session').click();

  await expect(cards(ben, 'Legs')).toContainText('Tue 2 Feb, 07:00–08:00');
  await expect(cards(ana, 'Legs')).toContainText('Proposed');
  await button(cards(ben, 'Legs'), 'Confirm').click();

  for (const page of [ana, ben]) {
    await expect(cards(page, 'Legs')).toContainText('Confirmed');
    await button(page, 'Back').click();
    await openTab(page, 'Schedule');
    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
    await expect(cards(page, 'Legs')).toHaveText([/07:00.*Confirmed/]);
  }
});

test('acceptance 6: Reminder push', async ({ world, openApp }) => {
  const pair = await world.buddies();
  const { id } = await confirmed(pair);
  await pair.ben.api.setReminder({ id, minutes: 15 });
  const page = await openApp(pair.ben);
  const pushes = await pushesOf(world, page);
  const reminders = () => pushes().filter(({ type }) => type === 'reminder');

  await openTab(page, 'Schedule');
  await openSession(page);
  await choice(page, '1 hour').click();
  await expect(choice(page, '1 hour')).toBeChecked();

  await world.setClock('2027-02-02T05:55:00Z');
  expect(reminders()).toEqual([]);
  await world.setClock('2027-02-02T06:00:00Z');
  expect(reminders()).toMatchObject([{ data: { sessionId: id } }]);
  await expect(noticeBanner(page)).toContainText(reminders()[0].title);
});

test('a confirmed session moves only once the other accepts', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await confirmed(pair);
  const [ana, ben] = [await openApp(pair.ana), await openApp(pair.ben)];
  await openTab(ana, 'Schedule');
  await openTab(ben, 'Schedule');
  await openSession(ben);

  async function suggest(time: string) {
    await button(ben, 'Suggest another time').click();
    await pickStart(ben, '3 February', time);
    await button(ben, `Suggest Wed 3 Feb, ${time}`).click();
    await expect(waitingForMe(ana)).toContainText(`Wed 3 Feb, ${time}`);
    await expect(shown(ben, 'Tue 2 Feb, 07:00–08:00')).toBeVisible();
  }

  await suggest('11:00');
  await button(ben, 'Take back the new time').click();
  await expect(waitingForMe(ana)).toBeHidden();

  await suggest('10:00');
  await button(ana, 'Keep old time').click();
  await expect(cards(ana)).toHaveText([/07:00.*Confirmed/]);

  await suggest('09:00');
  await button(ana, 'Accept').click();
  await expect(cards(ana)).toHaveText([/09:00.*Confirmed/]);
  await expect(shown(ben, 'Wed 3 Feb, 09:00–10:00')).toBeVisible();
});

test('another time for a proposal hands the answer to the proposer', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await proposed(pair);
  const [ana, ben] = [await openApp(pair.ana), await openApp(pair.ben)];
  await openChatWith(ben, 'Ana');

  await button(ben, 'Suggest another time').click();
  await choice(ben, 'Mon 8 Feb, 07:00').click();
  await button(ben, 'Suggest Mon 8 Feb, 07:00').click();
  await expect(cards(ben)).toContainText(/Proposed.*Mon 8 Feb/);

  await ana.getByRole('tab', { name: 'Schedule, 1 waiting' }).click();
  await button(ana, 'Decline').click();
  await expect(cards(ben)).toContainText('Declined');
  await expect(shown(ana, 'Nothing planned yet')).toBeVisible();
});

test('a clash names my other session, and I can confirm anyway', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  const { ben } = pair;
  const cleo = await world.member({ displayName: 'Cleo' });
  const chatId = await linkBuddies(world, cleo, ben);
  await confirmed({ ana: cleo, ben, chatId }, { workoutType: 'Boxing' });
  const { id } = await proposed(pair, { startAt: '2027-02-02T07:30:00Z' });
  const page = await openApp(ben);
  await openTab(page, 'Schedule');

  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toContainText('Boxing');
  await button(page, 'Not now').click();
  expect((await ben.api.getSession({ id })).status).toBe('proposed');

  await button(page, 'Confirm').click();
  await button(page, 'Confirm anyway').click();
  await expect(cards(page)).toHaveText([/Confirmed/]);
  await expect(cards(page, 'Boxing')).toHaveText([/Confirmed/]);
});

test('case 14: Confirm at 07:10 on a proposal for 07:00 is refused, and the app says why', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await proposed(pair);
  const page = await openApp(pair.ben);
  // A screen that knows the time drops the button, so the clock jumps with the tap.
  await page.route('**/confirm', async (route) => {
    await world.setClock('2027-02-02T07:10:00Z');
    await route.continue();
  });
  await openTab(page, 'Schedule');

  await button(page, 'Confirm').click();

  await expect(page.getByRole('alert')).toContainText('time has passed');
  await expect(button(page, 'Confirm')).toBeHidden();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(cards(page)).toContainText('Not answered');
});

test('case 19: after a 500 to Cancel the session still shows as confirmed, with a retry toast', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await confirmed(pair);
  const page = await openApp(pair.ana);
  await page.route('**/cancel', (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await openTab(page, 'Schedule');
  await openSession(page);

  await button(page, 'Cancel').click();
  await button(page, 'Cancel session').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(shown(page, /^Confirmed$/)).toBeVisible();

  await button(page, 'Retry').click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
});

test('Add to calendar shares the session as an .ics file', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  const { id } = await confirmed(pair);
  const page = await openApp(pair.ana);
  await openTab(page, 'Schedule');
  await openSession(page);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();

  const file = await readFile(await (await download).path(), 'utf8');
  expect(file).toContain(`UID:${id}`);
  expect(file).toContain('DTSTART:20270202T070000Z');
});
