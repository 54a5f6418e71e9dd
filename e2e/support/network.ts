import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

import { WEB_BUILD } from '../../dev/src/driver/browser';
import { expect, shown } from './test';

const BANNER = /You’re offline/;

const fileOf = ({ pathname }: URL) =>
  path.join(
    WEB_BUILD,
    pathname === '/' ? 'index.html' : decodeURIComponent(pathname)
  );

/** Switches the browser's network off. The app's own files still load, as on a phone, so `page.reload()` is a cold start. */
export async function goOffline(page: Page) {
  await page.route(
    (url) => existsSync(fileOf(url)),
    (route) => route.fulfill({ path: fileOf(new URL(route.request().url())) })
  );
  // Chromium takes a page served that way for a public one, which needs leave to reach loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  await expect(shown(page, BANNER)).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await expect(shown(page, BANNER)).toBeHidden();
}

/** Saving is delayed, so wait for this before a cold start. */
export function savedOnPhone(page: Page, text: string) {
  return expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .toContain(text);
}
