import type { Page } from '@playwright/test';

import { CITIES } from '../../dev/src/driver/fixtures';
import { importGyms } from '../../server/src/features/places/import/importGyms';
import { readRecords } from '../../server/src/features/places/import/readFile';
import { button, expect, openTab, shown, test } from '../support/test';

async function openGymPicker(page: Page) {
  await openTab(page, 'Me');
  await button(page, /^Gym and bio/).click();
  await button(page, /^Home gym/).click();
}

test('case 2: a city is found as typed, also after a failed search', async ({
  world,
  openApp,
}) => {
  const kim = await world.member();
  const page = await openApp(kim);
  await openTab(page, 'Me');
  await button(page, /^Name, age and city/).click();
  await button(page, 'City: London').click();
  const search = page.getByLabel('Search cities');

  await page.route('**/places?*', (route) => route.abort());
  await search.fill('lodz');
  await expect(shown(page, 'This didn’t load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, /^Łódź.*Poland/)).toBeVisible();

  await button(page, 'Clear').click();
  await search.pressSequentially('broklyn');
  await expect(search).toHaveValue('broklyn');
  await button(page, /^Brooklyn, New York City/).click();
  await expect(
    shown(page, 'match with people across New York City')
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await kim.api.getMe()).city?.name)
    .toBe('Brooklyn');
});

test('a missing gym is added with its chain’s name and a pin, and shows on the map', async ({
  world,
  openApp,
}) => {
  const kim = await world.member();
  const page = await openApp(kim);
  await openGymPicker(page);
  await expect(shown(page, 'No gyms here yet')).toBeVisible();
  await page.getByLabel('Search gyms').fill('pure');
  await button(page, 'Add my gym').click();

  await button(page, 'Add gym').click();
  await expect(shown(page, 'The address can’t be empty.')).toBeVisible();
  await button(page, 'PureGym').click();
  await page.getByLabel('Address').pressSequentially('4 Forge Road');
  await page.getByLabel('Map of London').click({ position: { x: 90, y: 70 } });
  await expect(button(page, 'Remove pin')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.route('**/gyms', (route) => route.abort(), { times: 1 });
  await button(page, 'Add gym').click();
  await expect(page.getByLabel('Address')).toHaveValue('4 Forge Road');
  await button(page, 'Retry').click();

  await expect(button(page, 'Home gym: PureGym')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'View my profile').click();
  await expect(page.getByLabel('Map of PureGym')).toBeVisible();
  await expect(shown(page, '4 Forge Road, London')).toBeVisible();
  expect((await kim.api.getMe()).gym?.lat).toBeCloseTo(51.52, 2);
});

test('an imported gym is credited, and offered before its twin is added', async ({
  world,
  openApp,
}) => {
  const kim = await world.member();
  await importGyms(
    world.ctx.db,
    readRecords(`name,address,lat,lng
      Anvil Barbell,4 Forge Road,51.536,-0.103
      Anvil Barbell,,51.465,-0.115
      Northumberland Health and Wellbeing Centre,118 Great Northumberland Avenue,51.5,-0.12`)
  );
  const page = await openApp(kim);
  await openGymPicker(page);
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();

  await button(page, 'Add my gym').click();
  await page.getByLabel('Gym name').fill('The Anvil');
  await page.getByLabel('Address').fill('Forge Rd');
  await button(page, 'Add gym').click();
  await expect(shown(page, 'Is it one of these?')).toBeVisible();
  await button(page, /^Anvil Barbell.*Forge Road/).click();
  await button(page, 'Home gym: Anvil Barbell').click();

  await button(page, 'Add my gym').click();
  await page.getByLabel('Gym name').fill('Anvil East');
  await page.getByLabel('Address').fill('9 Dock Lane');
  await button(page, 'Add gym').click();
  await button(page, 'No, add mine').click();
  await button(page, 'Home gym: Anvil East').click();
  await button(page, 'No gym').click();
  await expect(button(page, 'Home gym: Choose your gym')).toBeVisible();

  const { items } = await kim.api.searchPlaces({ cityId: CITIES.london });
  expect(items).toHaveLength(4);
});
