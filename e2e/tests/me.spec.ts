import { CITIES } from '../../dev/src/driver/fixtures';
import { pickPlace } from '../support/onboarding';
import {
  button,
  expect,
  field,
  heading,
  openTab,
  shown,
  test,
  tick,
} from '../support/test';

const IRONWORKS = {
  cityId: CITIES.london,
  name: 'Ironworks',
  address: '1 Forge Lane',
};

async function save(page) {
  await button(page, 'Save').click();
  await expect(heading(page, 'Me')).toBeVisible();
}

test('case 4: an edited name and bio are shown as typed', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  await openTab(page, 'Me');

  for (const name of ['李明', "O'Néill", 'محمد']) {
    await button(page, /^Name, age and city/).click();
    await field(page, 'Name').fill(name);
    await save(page);
    await expect(shown(page, name)).toBeVisible();
  }

  for (const bio of ['💪'.repeat(300), '<b>hi</b>']) {
    await button(page, /^Gym and bio/).click();
    await field(page, 'Bio').fill(bio);
    await expect(shown(page, `${[...bio].length} / 300`)).toBeVisible();
    await save(page);
    await button(page, 'View my profile').click();
    await expect(shown(page, bio)).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('changes are not lost without a question, and an edit keeps the other fields', async ({
  world,
  openApp,
}) => {
  const kim = await world.member({ birthYear: 2009, bio: 'Hello' });
  const before = await kim.api.getMe();
  const page = await openApp(kim);
  await openTab(page, 'Me');

  await button(page, /^Times/).click();
  await tick(page, 'Weekends').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await button(page, /^Training/).click();
  await button(page, 'Back').click();
  await button(page, /^Training/).click();
  await tick(page, 'Yoga').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await save(page);

  await expect(shown(page, 'Weights, Yoga')).toBeVisible();
  expect(await kim.api.getMe()).toEqual({
    ...before,
    styles: ['weights', 'yoga'],
  });
});

test('the hint leads to the missing gym, and a move asks about it', async ({
  world,
  openApp,
}) => {
  const kim = await world.member();
  await kim.api.addGym(IRONWORKS);
  const page = await openApp(kim);
  await openTab(page, 'Me');

  await button(page, /^Add your gym/).click();
  await pickPlace(page, 'Home gym', 'Ironworks');
  await save(page);
  await expect(button(page, /^Add another goal/)).toBeVisible();

  await button(page, /^Name, age and city/).click();
  await pickPlace(page, 'City', 'Sydney');
  await button(page, 'Save').click();
  await button(page, 'Remove this gym').click();
  await expect(button(page, /^Add your gym/)).toBeVisible();
  expect(await kim.api.getMe()).toMatchObject({
    city: { id: CITIES.sydney },
    gym: null,
  });
});

test('"only my gender" asks for a gender, which is then fixed for 30 days', async ({
  world,
  openApp,
}) => {
  const kim = await world.member();
  const page = await openApp(kim);
  await openTab(page, 'Me');

  await button(page, /^Who can find me Everyone in London/).click();
  await page.getByRole('radio', { name: 'Only my gender' }).click();
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Pick your gender to use this setting.')
  ).toBeVisible();
  await tick(page, 'Woman').click();
  await save(page);

  expect(await kim.api.getMe()).toMatchObject({
    findableBy: 'same_gender',
    gender: 'woman',
  });
  await button(page, /^Who can find me Only my gender/).click();
  await expect(tick(page, 'Man')).toBeDisabled();
  await expect(
    shown(page, /self-declared.*again on Wed,? 3 Mar/)
  ).toBeVisible();
});

test('the Ready Today switch waits for the server, and is off after midnight', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  await openTab(page, 'Me');
  const ready = page.getByRole('switch', { name: 'Ready Today' });

  await page.route('**/me/ready-today', (route) => route.abort(), { times: 1 });
  await ready.click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(ready).not.toBeChecked();
  await button(page, 'Retry').click();
  await expect(ready).toBeChecked();

  await world.setClock('2027-02-02T00:00:00Z');
  await expect(ready).not.toBeChecked();
});

test('the balance opens Rewards, and only a moderator is offered Moderation', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member({ points: 25 }));
  await openTab(page, 'Me');
  await expect(button(page, 'Invite a friend')).toBeVisible();
  await expect(button(page, 'Moderation')).toHaveCount(0);
  await button(page, 'Rewards: 25 points').click();
  await expect(heading(page, 'Rewards')).toBeVisible();

  const staff = await openApp(await world.member({ role: 'moderator' }));
  await openTab(staff, 'Me');
  await button(staff, 'Moderation').click();
  await expect(heading(staff, 'Moderation')).toBeVisible();
});
