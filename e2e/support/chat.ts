import type { Page } from '@playwright/test';

import { button, expect, openTab } from './test';

export async function openChatWith(page: Page, name: string) {
  await openTab(page, 'Buddies');
  await button(page, new RegExp(`^${name},`)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export function messageBox(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function say(page: Page, text: string) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}

/** Oldest first. The page holds them the other way round, since the list is inverted. */
export function expectBubbles(page: Page, texts: string[]) {
  return expect(page.getByRole('article')).toHaveText(texts.toReversed());
}
