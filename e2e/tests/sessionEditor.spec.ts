import { CITIES } from '../../dev/src/driver/fixtures';
import { openChatWith } from '../support/chat';
import {
  cards,
  confirmed,
  openEditorWith,
  pickStart,
} from '../support/planning';
import { button, choice, expect, openTab, shown, test } from '../support/test';

test('from the chat, two taps propose the first time when both are free', async ({
  world,
  openApp,
}) => {
  const slots = [
    { weekday: 2, part: 'evening' as const },
    { weekday: 5, part: 'midday' as const },
  ];
  const { ana } = await world.buddies({ slots }, { slots });
  const page = await openApp(ana);
  await openChatWith(page, 'Ben');

  await button(page, 'Plan workout').click();
  await expect(
    page
      .getByRole('radiogroup', { name: 'You are both free' })
      .getByRole('radio')
  ).toHaveText([/Wed 3 Feb.*18:00/, /Sat 6 Feb.*12:00/, /Wed 10 Feb.*18:00/]);
  await button(page, 'Propose session').dblclick();

  await expect(cards(page, 'Full body')).toContainText(
    'Wed 3 Feb, 18:00–19:00'
  );
  expect((await ana.api.listSessions()).items).toHaveLength(1);
});

test('Train today opens the editor on a time today', async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await world.buddies();
  await ben.api.setReadyToday({ ready: true });
  const page = await openApp(ana);
  await openTab(page, 'Buddies');

  await button(page, 'Train today with Ben').click();
  await button(page, 'Propose session').click();

  await openChatWith(page, 'Ben');
  await expect(cards(page, 'Full body')).toContainText('Mon 1 Feb');
});

test('case 11: a phone in Los Angeles plans 06:30 at a Sydney gym, listed under 12 February', async ({
  world,
  openApp,
}) => {
  const local = await world.member({ cityId: CITIES.sydney });
  const gym = await local.api.addGym({
    cityId: CITIES.sydney,
    name: 'Harbour Barbell',
    address: '1 George Street',
  });
  const { ana } = await world.buddies(
    { cityId: CITIES.losAngeles },
    { cityId: CITIES.sydney, gymId: gym.id }
  );
  const page = await openApp(ana, { timezoneId: 'America/Los_Angeles' });
  const bothTimes = 'Sydney time · Thu 11 Feb, 11:30 on your phone';
  await openEditorWith(page, 'Ben');

  await button(page, /Feb, \d\d:\d\d/).click();
  await pickStart(page, '12 February', '06:30');
  await expect(shown(page, bothTimes)).toBeVisible();
  await button(page, 'Use Fri 12 Feb, 06:30').click();

  // The entered time holds while the zone goes to her own city's and back.
  await button(page, 'Harbour Barbell').click();
  await button(page, 'No gym').click();
  await expect(button(page, 'Fri 12 Feb, 06:30')).toBeVisible();
  await button(page, 'No gym').click();
  await button(page, /Harbour Barbell/).click();
  await button(page, 'Propose session').click();

  await expect(
    page.getByRole('heading', { name: 'Friday 12 February' })
  ).toBeVisible();
  await expect(cards(page, 'Full body')).toContainText('06:30');
  await expect(cards(page, 'Full body')).toContainText(bothTimes);
  expect((await ana.api.listSessions()).items).toMatchObject([
    { startAt: '2027-02-11T19:30:00.000Z', timeZone: 'Australia/Sydney' },
  ]);
});

test('each bad input gets its own message, and the form keeps its values', async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await world.buddies();
  const page = await openApp(ana);
  const notes = page.getByRole('textbox', { name: 'Notes' });
  const duration = page.getByRole('textbox', { name: 'Duration in minutes' });
  await openEditorWith(page, 'Ben');
  await notes.fill('💪'.repeat(301));
  await choice(
    page.getByRole('radiogroup', { name: 'Duration' }),
    'Other'
  ).click();
  await duration.fill('241');
  await choice(
    page.getByRole('radiogroup', { name: 'Workout' }),
    'Other'
  ).click();
  await world.setClock('2027-02-08T07:10:00Z');

  await button(page, 'Propose session').click();
  await expect(page.getByRole('alert')).toContainText([
    'That time has passed',
    'lasts 15 to 240 minutes',
    'The workout can’t be empty',
    'at most 300 characters',
  ]);

  await choice(page, 'Mon 15 Feb, 07:00').click();
  await duration.fill('240');
  await choice(page, 'Pull').click();
  await notes.fill('💪'.repeat(300));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await ben.api.removeBuddy({ userId: ana.id });

  await button(page, 'Propose session').click();
  await expect(page.getByRole('alert')).toContainText('buddies');
  await expect(notes).toHaveValue('💪'.repeat(300));
  await expect(duration).toHaveValue('240');
});

test('a pair with no shared time starts from tomorrow evening, and can propose through a clash', async ({
  world,
  openApp,
}) => {
  const pair = await world.buddies({ slots: [{ weekday: 6, part: 'midday' }] });
  await confirmed(pair, { startAt: '2027-02-02T18:30:00Z' });
  const page = await openApp(pair.ana);
  await openEditorWith(page, 'Ben');
  await expect(shown(page, 'share no free time')).toBeVisible();

  await button(page, 'Propose session').click();
  await button(page, 'Propose anyway').click();

  await expect(cards(page).filter({ hasText: 'Proposed' })).toContainText(
    '18:00'
  );
});

test('leaving asks first once text has been typed', async ({
  world,
  openApp,
}) => {
  const page = await openApp((await world.buddies()).ana);
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await openEditorWith(page, 'Ben');
  await choice(page, 'Pull').click();
  await button(page, 'Back').click();

  await openEditorWith(page, 'Ben');
  await notes.fill('Bench 5×5, then dips.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(notes).toHaveValue('Bench 5×5, then dips.');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Nothing planned yet')).toBeVisible();
});

test('a proposal whose answer is lost is made once, and an edit that came too late is named', async ({
  world,
  openApp,
}) => {
  const { ana } = await world.buddies();
  const page = await openApp(ana);
  await page.route(
    '**/sessions',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 2 }
  );
  await openEditorWith(page, 'Ben');

  await button(page, 'Propose session').click();
  const lostAgain = page.waitForEvent('requestfailed');
  await button(page, 'Retry').click();
  await lostAgain;
  await choice(page, 'Pull').click();
  await button(page, 'Propose session').click();

  await expect(page.getByRole('alert')).toContainText(
    'without your later changes'
  );
  await expect(cards(page, 'Full body')).toHaveCount(1);
  expect((await ana.api.listSessions()).items).toHaveLength(1);
});

test('a member with no buddies is led to Discover', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  await openTab(page, 'Schedule');
  await button(page, 'Plan a workout').click();
  await button(page, 'Find partners').click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
