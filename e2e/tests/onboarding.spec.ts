import { CITIES } from '../../dev/src/driver/fixtures';
import { addNewcomer } from '../../dev/src/driver/newcomer';
import {
  answerFirstSteps,
  answerLastSteps,
  buildProfile,
  chooseFile,
  pickPlace,
} from '../support/onboarding';
import {
  button,
  expect,
  field,
  heading,
  shown,
  test,
  tick,
} from '../support/test';

test('a new member builds a whole profile and lands on Discover', async ({
  world,
  openApp,
}) => {
  const kim = await addNewcomer(world);
  await kim.api.addGym({
    cityId: CITIES.london,
    name: 'Ironworks',
    address: '1 Forge Lane',
  });
  const page = await openApp(kim);

  await buildProfile(page, {
    name: ' Kim Lee ',
    gym: 'Ironworks',
    bio: 'Early starts.',
  });

  expect(await kim.api.getMe()).toMatchObject({
    profileComplete: true,
    displayName: 'Kim Lee',
    birthYear: 1995,
    city: { id: CITIES.london },
    goals: ['strength'],
    styles: ['weights'],
    level: 'intermediate',
    slots: [0, 1, 2, 3, 4].map((weekday) => ({ weekday, part: 'morning' })),
    gym: { name: 'Ironworks' },
    bio: 'Early starts.',
  });
  await page.reload();
  await expect(heading(page, 'Discover')).toBeVisible();
});

test('each error shows at its field, and goes when it is mended', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await addNewcomer(world));

  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText([
    'Your name needs at least 2 characters.',
    'Enter the year you were born',
    'Pick your city.',
    'Check your name, birth year and city.',
  ]);

  await field(page, 'Name').fill('💪💪');
  await expect(shown(page, '2 / 30')).toBeVisible();
  await pickPlace(page, 'City', 'London');
  await field(page, 'Birth year').fill('19x5');
  await expect(shown(page, 'Check your birth year.')).toBeVisible();
  await field(page, 'Birth year').fill('2010');
  await expect(shown(page, 'You must be 18 or older')).toBeVisible();

  await field(page, 'Birth year').fill('2009');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Confirm that you are 18 or older.')).toBeVisible();
  await field(page, 'Birth year').fill('٢٠٠٨');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await field(page, 'Birth year').fill('2009');
  await tick(page, 'I am 18 or older').click();
  await button(page, 'Continue').click();
  for (const goal of ['Strength', 'Endurance', 'Mobility'])
    await tick(page, goal).click();
  await expect(tick(page, 'Lose fat')).toBeDisabled();
});

test('case 7: closed on step 3, the app reopens there with all that was typed', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await addNewcomer(world));
  await answerFirstSteps(page, { name: '李明' });
  await tick(page, 'Tuesday evening').click();

  await page.reload();

  await expect(heading(page, 'Step 3 of 4')).toBeVisible();
  await expect(tick(page, 'Tuesday evening')).toBeChecked();
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { checked: true })).toContainText([
    'Strength',
    'Weights',
  ]);
  await expect(page.getByRole('radio', { name: 'Intermediate' })).toBeChecked();
  await button(page, 'Back').click();
  await expect(field(page, 'Name')).toHaveValue('李明');
  await expect(field(page, 'Birth year')).toHaveValue('1995');
  await expect(button(page, 'City: London')).toBeVisible();
});

for (const width of [320, 360, 430]) {
  test(`each time is 44 points to tap at ${width} wide, and presets add and remove theirs`, async ({
    world,
    openApp,
  }) => {
    const page = await openApp(await addNewcomer(world), {
      viewport: { width, height: 700 },
    });
    await answerFirstSteps(page);

    const times = await page.getByRole('checkbox', { name: /day / }).all();
    expect(times).toHaveLength(21);
    for (const time of times) {
      const box = await time.boundingBox();
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
      expect(box.x + box.width).toBeLessThan(width);
    }

    for (const name of ['Monday midday', 'Weekends', 'After work'])
      await tick(page, name).click();
    await expect(shown(page, '12 times a week selected')).toBeVisible();
    await tick(page, 'Weekends').click();
    await expect(shown(page, '6 times a week selected')).toBeVisible();
  });
}

test('a failed save keeps the answers, and Photos stays until "Find partners"', async ({
  world,
  openApp,
}) => {
  const kim = await addNewcomer(world);
  const page = await openApp(kim);
  await page.route('**/me/profile', (route) => route.abort(), { times: 1 });
  await answerFirstSteps(page);
  await answerLastSteps(page, { bio: 'Happy to spot.' });
  await button(page, 'Retry').click();
  await button(page, 'Not now').click();

  await button(page, 'Find partners').click();
  await expect(shown(page, 'Add a profile photo first.')).toBeVisible();
  await button(page, 'Add a profile photo').click();
  await chooseFile(page);
  await expect(button(page, 'Edit profile photo 1')).toBeVisible();
  expect(await kim.api.getMe()).toMatchObject({
    profileComplete: true,
    bio: 'Happy to spot.',
  });

  await page.reload();
  await button(page, 'Find partners').click();
  await expect(heading(page, 'Discover')).toBeVisible();
});

test('a member can sign out from the first step', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await addNewcomer(world));
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(heading(page, 'Repfellow')).toBeVisible();
});
