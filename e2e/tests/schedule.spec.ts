import { openChatWith } from '../support/chat';
import {
  cards,
  confirmed,
  openEditorWith,
  openSession,
  proposed,
  waitingForMe,
} from '../support/planning';
import { button, choice, expect, openTab, test } from '../support/test';

test('a weekly series takes one answer, and is cancelled by the week or from a week on', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  const [ana, ben] = [await openApp(pair.ana), await openApp(pair.ben)];
  await openEditorWith(ana, 'Ben');
  await button(ana, 'Doesn’t repeat').click();
  await choice(ana, '4 weeks').click();
  await button(ana, 'Repeat for 4 weeks').click();
  await button(ana, 'Propose 4 sessions').click();

  await ben.getByRole('tab', { name: 'Schedule, 1 waiting' }).click();
  await expect(waitingForMe(ben)).toContainText('Every Monday, 4 weeks');
  await button(ben, 'Confirm').click();

  async function expectWeeks(...weeks: number[]) {
    for (const page of [ana, ben]) {
      const listed = cards(page, 'Full body');
      await expect(listed).toHaveCount(weeks.length);
      for (const week of weeks)
        await expect(listed.filter({ hasText: `${week} of 4` })).toContainText(
          'Confirmed'
        );
    }
  }
  async function cancelWeek(week: number, how: string) {
    await button(ben, new RegExp(`${week} of 4`)).click();
    await button(ben, 'Cancel').click();
    await button(ben, how).click();
    await button(ben, 'Back').click();
  }

  await expectWeeks(1, 2, 3, 4);
  await cancelWeek(1, 'Cancel this one');
  await expectWeeks(2, 3, 4);
  await cancelWeek(3, 'Cancel this and later');
  await expectWeeks(2);
});

test('the card of a series whose first week went unanswered covers the weeks ahead', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await proposed(pair, { weeks: 3 });
  await world.setClock('2027-02-03T09:00:00Z');
  const page = await openApp(pair.ben);
  await openChatWith(page, 'Ana');

  await expect(cards(page)).toContainText(/9 Feb.*Every Tuesday, 2 weeks/);
  await button(page, 'Confirm').click();

  await expect(cards(page)).toContainText(/Confirmed.*Weekly, 2 of 3/);
});

test('the last week of a series offers to renew it from the week after', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await confirmed(pair, { weeks: 2 });
  const page = await openApp(pair.ben);
  await openTab(page, 'Schedule');

  await button(cards(page).filter({ hasText: '2 of 2' }), /^Renew/).click();
  await button(page, 'Propose 2 sessions').click();

  await expect(cards(page).filter({ hasText: 'Proposed' })).toHaveCount(2);
  expect((await pair.ana.api.listSessions()).items.slice(2)).toMatchObject([
    { startAt: '2027-02-16T07:00:00.000Z' },
    { startAt: '2027-02-23T07:00:00.000Z' },
  ]);
});

test('Do it again fills the editor in from a past session', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await proposed(pair, { durationMin: 75, notes: 'Squats first.' });
  await world.setClock('2027-02-17T09:00:00Z');
  const page = await openApp(pair.ben);
  await openTab(page, 'Schedule');
  await page.getByRole('tab', { name: 'Past' }).click();
  await openSession(page);

  await button(page, 'Do it again').click();

  for (const name of ['Tue 23 Feb, 07:00', '75 min', 'Leg day'])
    await expect(choice(page, name)).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Squats first.'
  );
});

test('a day in the week strip shows its sessions, and plans one for that day', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies();
  await confirmed(pair);
  await confirmed(pair, {
    startAt: '2027-02-04T07:00:00Z',
    workoutType: 'Run',
  });
  const page = await openApp(pair.ana, {
    viewport: { width: 320, height: 568 },
  });
  const day = (name: string) => page.getByRole('checkbox', { name });
  await openTab(page, 'Schedule');

  await day('Thursday 4 February, 1 session').click();
  await expect(cards(page, 'Run')).toBeVisible();
  await expect(cards(page, 'Leg day')).toBeHidden();

  await day('Sunday 7 February, 0 sessions').click();
  await button(page, 'Plan for this day').click();
  await button(page, 'Ben').click();
  await button(page, 'Propose session').click();
  await expect(day('Sunday 7 February, 1 session')).toBeChecked();
  await expect(cards(page, 'Run')).toContainText('18:00');

  await button(page, 'Show all').click();
  await expect(cards(page, 'Leg day')).toBeVisible();
});

test('Past loads further pages as it scrolls', async ({ world, openApp }) => {
  const pair = await world.buddies();
  await proposed(pair, { startAt: '2027-02-01T12:00:00Z', workoutType: 'Run' });
  await proposed(pair, { weeks: 26 });
  await proposed(pair, { weeks: 26, startAt: '2027-02-03T07:00:00Z' });
  // In two steps, since a login ends after 90 days unused.
  await world.setClock('2027-04-25T09:00:00Z');
  await pair.ana.api.getMe();
  await world.setClock('2027-07-20T09:00:00Z');
  const firstPage = await pair.ana.api.listSessions({ when: 'past' });
  expect(firstPage.nextCursor).toBeDefined();
  const page = await openApp(pair.ana);
  await openTab(page, 'Schedule');
  await page.getByRole('tab', { name: 'Past' }).click();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(cards(page, 'Run')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
