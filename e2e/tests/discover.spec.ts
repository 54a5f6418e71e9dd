import { CITIES } from '../../dev/src/driver/fixtures';
import { addNewcomer } from '../../dev/src/driver/newcomer';
import { goOffline, savedOnPhone } from '../support/network';
import { buildProfile } from '../support/onboarding';
import {
  button,
  expect,
  openTab,
  shown,
  START,
  test,
  tick,
} from '../support/test';

const EMPTY = 'No matches yet — widen filters.';

const cards = (page) => page.getByRole('article');
const cardOf = (page, name) => cards(page).filter({ hasText: `${name},` });

test('acceptance 1: Discover ranking', async ({ world, openApp }) => {
  await world.member({ cityId: CITIES.manchester });
  const page = await openApp(await addNewcomer(world));
  await buildProfile(page);
  await expect(shown(page, EMPTY)).toBeVisible();

  await button(page, 'Look nearby').click();
  await expect(shown(page, /nobody new in or near London/)).toBeVisible();
  await button(page, 'Invite a friend').click();
  await expect(button(page, 'Share my link')).toBeEnabled();
});

test('acceptance 2: Request and accept', async ({ world, openApp }) => {
  const elsewhere = await world.member({ displayName: 'Cleo' });
  await elsewhere.api.setReadyToday({ ready: true });
  const { id: gymId } = await elsewhere.api.addGym({
    cityId: CITIES.london,
    name: 'Ironworks',
    address: '1 High Street',
  });
  const ben = await world.member({ displayName: 'Ben', gymId });
  const anas = await openApp(await world.member({ displayName: 'Ana', gymId }));
  await expect(cards(anas)).toHaveText([/Ben, 32.*Your gym/, /Cleo, 32/]);

  await button(anas, 'Connect with Ben').click();
  await anas.getByLabel('Note').fill('Squats on Monday?');
  await button(anas, 'Send request').click();
  await expect(cards(anas)).toHaveText([/Cleo/]);

  const bens = await openApp(ben);
  await openTab(bens, 'Requests');
  await button(bens, /^Accept/).click();
  for (const [page, other] of [
    [anas, /Ben/],
    [bens, /Ana/],
  ] as const) {
    await openTab(page, 'Buddies');
    await button(page, other).filter({ hasText: 'Squats on Monday?' }).click();
    await expect(button(page, 'Plan workout')).toBeVisible();
    await expect(shown(page, /^Squats on Monday\?$/)).toBeVisible();
  }
});

test('Ready Today shows in Discover, and goes at midnight on the open screen', async ({
  world,
  openApp,
}) => {
  const maya = await world.member({ displayName: 'Maya' });
  await maya.api.setReadyToday({ ready: true });
  const me = await world.member();
  const [all, onlyReady] = [await openApp(me), await openApp(me)];
  await tick(onlyReady, 'Ready Today').click();
  await expect(cardOf(all, 'Maya')).toContainText('Ready Today');
  await expect(cardOf(onlyReady, 'Maya')).toContainText('Ready Today');

  await world.setClock('2027-02-02T00:00:01Z');
  await expect(cardOf(all, 'Maya')).not.toContainText('Ready Today');
  await expect(shown(onlyReady, EMPTY)).toBeVisible();
});

test('case 8: a filter that only two people meet gives two cards', async ({
  world,
  openApp,
}) => {
  for (let count = 0; count < 25; count++) await world.member();
  await world.member({ displayName: 'Boxer', styles: ['boxing'] });
  await world.member({
    displayName: 'Swimmer',
    styles: ['swimming'],
    level: 'advanced',
  });
  const page = await openApp(await world.member());

  await button(page, 'Filters').click();
  await tick(page, 'Boxing').click();
  await tick(page, 'Swimming').click();
  await button(page, 'Show matches').click();
  await expect(cards(page)).toHaveText([/Boxer/, /Swimmer/]);

  await page.reload();
  await expect(cards(page)).toHaveText([/Boxer/, /Swimmer/]);
  await button(page, 'Filters, 1 active').click();
  await button(page, 'Reset').click();
  await button(page, 'Show matches').click();
  await expect(cards(page).first()).toContainText('Kim');
});

test('a slow answer for an earlier filter never replaces a later one', async ({
  world,
  openApp,
}) => {
  await world.member({ displayName: 'Maya' });
  const page = await openApp(await world.member());
  await expect(cardOf(page, 'Maya')).toBeVisible();

  const slow = /readyToday=false.*sharesTime=true/;
  const held = [];
  await page.route(slow, (route) => void held.push(route));
  await tick(page, 'Shares a time').click();
  await tick(page, 'Ready Today').click();
  await expect(shown(page, EMPTY)).toBeVisible();

  await Promise.all([page.waitForResponse(slow), held[0].continue()]);
  await expect(cards(page)).toHaveCount(0);
  await button(page, 'Clear filters').click();
  await expect(cardOf(page, 'Maya')).toBeVisible();
});

test('Skip is immediate, comes back if it fails, and can be undone', async ({
  world,
  openApp,
}) => {
  await world.member({ displayName: 'Maya' });
  const me = await world.member();
  const page = await openApp(me);

  const held = [];
  await page.route('**/skips', (route) => void held.push(route), { times: 1 });
  await button(page, 'Skip Maya').click();
  await expect(cards(page)).toHaveCount(0);
  await expect.poll(() => held.length).toBe(1);
  await held[0].fulfill({ status: 500 });
  await expect(cardOf(page, 'Maya')).toBeVisible();

  await button(page, 'Retry').click();
  await expect(shown(page, 'Skipped Maya.')).toBeVisible();
  expect((await me.api.discover()).items).toHaveLength(0);
  await button(page, 'Undo').click();
  await expect(cardOf(page, 'Maya')).toBeVisible();
  expect((await me.api.discover()).items).toHaveLength(1);
});

test('the list loads as it scrolls, and keeps its place behind a profile', async ({
  world,
  openApp,
}) => {
  for (let place = 1; place <= 45; place++) {
    const lastActiveAt = new Date(Date.parse(START) - place * 60_000);
    await world.member({ displayName: `No. ${place}`, lastActiveAt });
  }
  const page = await openApp(await world.member());
  await cardOf(page, 'No. 1').hover();
  const last = cardOf(page, 'No. 45');
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await cards(page).count()).toBeLessThan(15);

  await last.getByText('No. 45').click();
  await expect(shown(page, 'Why you match')).toBeVisible();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
  await openTab(page, 'Me');
  await openTab(page, 'Discover');
  await expect(last).toBeInViewport();
});

test('a cold start with no network shows the last list, without those skipped', async ({
  world,
  openApp,
}) => {
  await world.member({ displayName: 'Maya' });
  await world.member({ displayName: 'Ben' });
  const page = await openApp(await world.member());
  await button(page, 'Skip Ben').click();
  await expect(shown(page, 'Skipped Ben.')).toBeVisible();
  await savedOnPhone(page, 'Maya');

  await goOffline(page);
  await page.reload();
  await expect(shown(page, /You’re offline/)).toBeVisible();
  await expect(cards(page)).toHaveText([/Maya.*Both free Mon mornings/]);
});
