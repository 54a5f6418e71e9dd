import {
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { serveWebApp } from '../../dev/src/driver/browser';
import { startWorld, type World } from '../../dev/src/driver/world';

export * from './locators';
export { expect };

/** A Monday. */
export const START = '2027-02-01T09:00:00.000Z';

interface Fixtures {
  /** A server and database for this test alone, with its clock at START. */
  world: World;
  /** Opens the app in a browser context of its own, signed in if a member is given. */
  openApp(
    member?: { id: string; token: string },
    options?: BrowserContextOptions & { path?: string }
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
  world: async ({}, use) => {
    const world = await startWorld({ now: START });
    serveWebApp(world);
    await use(world);
    await world.stop();
  },

  openApp: async ({ world, browser }, use) => {
    const pages: Page[] = [];
    const crashes: string[] = [];

    await use(async (member, { path = '/', ...options } = {}) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error.message));
      if (member) {
        await page.addInitScript(
          (login) => {
            // Only once, so that a reload after signing out stays signed out.
            if (!sessionStorage.getItem('opened'))
              sessionStorage.setItem('login', login);
            sessionStorage.setItem('opened', 'yes');
          },
          JSON.stringify({ token: member.token, userId: member.id })
        );
      }
      await page.goto(world.url + path);
      return page;
    });

    for (const page of pages) await page.context().close();
    expect(crashes).toEqual([]);
  },
});
