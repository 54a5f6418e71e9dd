import { expect, type Page } from '@playwright/test';

import type { World } from '../../dev/src/driver/world';

/**
 * Waits until the page's "phone" has registered with the server, so call it
 * before the push is due. What it gives reads that phone's pushes, newest first.
 */
export async function pushesOf(world: World, page: Page) {
  const handle = await page.waitForFunction(() =>
    sessionStorage.getItem('pushToken')
  );
  const token = String(await handle.jsonValue());
  await expect
    .poll(() => world.ctx.db.existsBy('devices', { token }))
    .toBe(true);
  return () => world.pushes.sentTo(token);
}

/** Makes the page a phone whose owner said no to notifications. */
export async function refusePushes(page: Page) {
  await page.addInitScript(() =>
    sessionStorage.setItem('pushPermission', 'denied')
  );
  await page.reload();
}

export function noticeBanner(page: Page) {
  return page.getByRole('status', { name: 'Notification' });
}
