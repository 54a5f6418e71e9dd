import { expect, openTab, test } from '../support/test';

test('a member lands on Discover and can reach the other tabs', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  for (const name of ['Requests', 'Buddies', 'Schedule', 'Me'] as const) {
    await openTab(page, name);
    await expect(
      page.getByRole('heading', { name, exact: true })
    ).toBeVisible();
  }
});

test('a 401 leads to Welcome', async ({ world, openApp }) => {
  const page = await openApp({ ...(await world.member()), token: 'ended' });
  await expect(page.getByRole('heading', { name: 'Repfellow' })).toBeVisible();
});
