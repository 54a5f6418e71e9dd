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
