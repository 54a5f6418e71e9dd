import type { Page } from '@playwright/test';

import { plainPicture } from '../../dev/src/driver/pictures';
import { button, expect, field, heading, tick } from './test';

/** Opens the City or Home gym field, and takes the first result of that name. */
export async function pickPlace(
  page: Page,
  label: 'City' | 'Home gym',
  name: string
) {
  await button(page, new RegExp(`^${label}:`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(/^Search/).fill(name);
  await button(sheet, new RegExp(`^${name}`))
    .first()
    .click();
}

/** Answers the open "camera or library" question with this file. */
export async function chooseFile(page: Page, buffer?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await plainPicture().jpeg().toBuffer()),
  });
}

interface OnboardingAnswers {
  name?: string;
  city?: string;
  /** The name of a gym that exists. */
  gym?: string;
  bio?: string;
  photo?: Buffer;
}

/** From step 1 to step 3. */
export async function answerFirstSteps(
  page: Page,
  { name = 'Kim', city = 'London' }: OnboardingAnswers = {}
) {
  await field(page, 'Name').fill(name);
  await field(page, 'Birth year').fill('1995');
  await pickPlace(page, 'City', city);
  await button(page, 'Continue').click();

  await tick(page, 'Strength').click();
  await tick(page, 'Weights').click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Step 3 of 4')).toBeVisible();
}

/** From step 3 to the question about notifications. */
export async function answerLastSteps(
  page: Page,
  { gym, bio = '' }: OnboardingAnswers = {}
) {
  await tick(page, 'Before work').click();
  await button(page, 'Continue').click();

  await field(page, 'Bio').fill(bio);
  if (gym) await pickPlace(page, 'Home gym', gym);
  await button(page, 'Continue').click();
}

/**
 * Takes a new member from step 1 to Discover by the screens: an intermediate
 * who lifts weights for strength on weekday mornings, with notifications on.
 */
export async function buildProfile(
  page: Page,
  answers: OnboardingAnswers = {}
) {
  await answerFirstSteps(page, answers);
  await answerLastSteps(page, answers);
  await button(page, 'Turn on notifications').click();

  await button(page, 'Add a profile photo').click();
  await chooseFile(page, answers.photo);
  await expect(button(page, 'Edit profile photo 1')).toBeVisible();
  await button(page, 'Find partners').click();
  await expect(heading(page, 'Discover')).toBeVisible();
}
