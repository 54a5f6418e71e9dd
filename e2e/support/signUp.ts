import type { Page } from '@playwright/test';

import { mailedCode, PASSWORD } from '../../dev/src/driver/accounts';
import type { World } from '../../dev/src/driver/world';
import { button } from './test';

/** Goes from Welcome to the first step of onboarding. */
export async function signUp(world: World, page: Page, email: string) {
  await button(page, 'Sign up with email').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Send my code').click();

  const code = page.getByLabel('Code', { exact: true });
  await code.waitFor();
  await code.fill(mailedCode(world, email));
  await button(page, 'Create account').click();
}
