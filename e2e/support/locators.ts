import type { Page } from '@playwright/test';

type Scope = Pick<Page, 'getByRole'>;

const byRole =
  (role: Parameters<Page['getByRole']>[0]) =>
  (within: Scope, name: string | RegExp) =>
    within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const field = byRole('textbox');
export const tick = byRole('checkbox');
export const choice = byRole('radio');
export const heading = byRole('heading');

export function inSheet(page: Page, name: string | RegExp) {
  return button(page.getByRole('dialog'), name);
}

/** Text on the screen in front: the ones behind it stay in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** One of the five at the foot, or a segment such as "Past". */
export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();
}

export async function openFromMe(page: Page, name: string | RegExp) {
  await openTab(page, 'Me');
  await button(page, name).click();
}
