import { goOffline, goOnline, savedOnPhone } from '../support/network';
import {
  cards,
  confirmed,
  openSession,
  waitingForMe,
} from '../support/planning';
import { button, expect, openTab, shown, test } from '../support/test';

const AFTER_THE_END = '2027-02-02T08:05:00Z';
const PENDING = 'Your Done is waiting to be sent';

test('acceptance 7: Points for completion', async ({ world, openApp }) => {
  const pair = await world.buddies();
  await confirmed(pair);
  const [ana, ben] = [await openApp(pair.ana), await openApp(pair.ben)];
  for (const page of [ana, ben]) {
    await openTab(page, 'Schedule');
    await expect(cards(page)).toContainText('Confirmed');
    await expect(button(page, 'Mark Done')).toBeHidden();
  }

  await world.setClock(AFTER_THE_END);
  await expect(shown(ana, 'Nothing planned yet')).toBeVisible();
  await button(ana, 'Mark Done').click();
  await expect(waitingForMe(ben)).toContainText('by Thu 4 Feb, 08:0');
  await button(ben, 'Mark Done').click();

  for (const page of [ana, ben]) {
    await page.getByRole('tab', { name: 'Past' }).click();
    await expect(cards(page)).toHaveText([/Completed/]);
    await expect(shown(page, '1 of 3 sessions this week')).toBeVisible();
    await openTab(page, 'Me');
    await expect(shown(page, /\b10 points/)).toBeVisible();
  }
});

test('a Done given offline survives a restart, and stays pending until the server has it', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  const { id } = await confirmed(pair, { notes: 'Bring a belt.' });
  await world.setClock(AFTER_THE_END);
  const page = await openApp(pair.ana);
  // With no server to ask, a restarted app goes by the phone's clock.
  await page.clock.setSystemTime(AFTER_THE_END);
  await openTab(page, 'Schedule');
  await savedOnPhone(page, 'awaitingDone');
  await goOffline(page);

  await button(page, 'Mark Done').click();
  await expect(waitingForMe(page)).toContainText(PENDING);
  await page.reload();
  await openTab(page, 'Schedule');
  await openSession(page);
  await expect(shown(page, 'Bring a belt.')).toBeVisible();
  await expect(shown(page, PENDING)).toBeVisible();
  expect((await pair.ana.api.getSession({ id })).doneBy).toEqual([]);

  await goOnline(page);
  await expect(shown(page, /^Marked Done$/)).toBeVisible();
  await expect(shown(page, PENDING)).toBeHidden();
  expect((await pair.ana.api.getSession({ id })).doneBy).toEqual([pair.ana.id]);
});

test('a queued Done that arrives after the 48 hours shows why it was refused', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  const { id } = await confirmed(pair);
  await world.setClock(AFTER_THE_END);
  await pair.ben.api.markDone({ id });
  const page = await openApp(pair.ana);
  await openTab(page, 'Schedule');
  await expect(button(page, 'Mark Done')).toBeVisible();
  await goOffline(page);
  await button(page, 'Mark Done').click();

  await world.setClock('2027-02-04T09:00:00Z');
  await goOnline(page);

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(cards(page)).toHaveText([/Completed.*48 hours/]);
  await button(page, 'Got it').click();
  await expect(cards(page)).not.toContainText('48 hours');
});

test('a past session with a former member can be reported, and not repeated', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await confirmed(pair);
  await world.setClock(AFTER_THE_END);
  await pair.ben.api.block({ userId: pair.ana.id });
  const page = await openApp(pair.ana);
  await openTab(page, 'Schedule');
  await openSession(page);

  await expect(shown(page, 'Former member')).toBeVisible();
  await expect(button(page, /Do it again|Message/)).toHaveCount(0);
  await button(page, 'More').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: /No-show/i }).click();
  await button(page, 'Send report').click();

  await expect
    .poll(() => world.ctx.db.countBy('reports', { targetId: pair.ben.id }))
    .toBe(1);
});

test('a session that I missed stops waiting for me, and can still be marked Done', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await confirmed(pair);
  await world.setClock('2027-02-02T09:00:00Z');
  const page = await openApp(pair.ana);
  await openTab(page, 'Schedule');
  await expect(waitingForMe(page)).toBeVisible();
  await button(page, 'I didn’t go').click();
  await expect(waitingForMe(page)).toBeHidden();
  await expect(
    page.getByRole('tab', { name: 'Schedule', exact: true })
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Past' }).click();
  await openSession(page);
  await button(page, 'Mark Done').click();
  await expect(shown(page, 'Marked Done').first()).toBeVisible();
});
