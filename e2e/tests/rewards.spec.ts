import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { button, expect, openFromMe, shown, test } from '../support/test';

function badge(page: Page, name: string) {
  return page.getByRole('img', { name: `Badge for ${name}` });
}

test('Rewards tells a new member how to earn points', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  await openFromMe(page, /^Rewards/);

  await expect(shown(page, '50 more to your next badge')).toBeVisible();
  await expect(shown(page, 'How to earn points')).toBeVisible();
  await button(page, 'Find partners').click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('balance, badges and history follow completed sessions live', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const sessions = [];
  for (const [day, workoutType] of ['Push', 'Pull', 'Legs'].entries()) {
    const startAt = `2027-02-0${day + 2}T07:00:00Z`;
    const proposal = await ana.api.proposeSession({
      id: randomUUID(),
      chatId,
      startAt,
      durationMin: 60,
      workoutType,
    });
    sessions.push(await ben.api.confirmSession(proposal));
  }
  await world.setClock('2027-02-04T09:00:00Z');
  const page = await openApp(ana);
  await openFromMe(page, /^Rewards/);
  await expect(badge(page, '50 points: Locked')).toBeVisible();

  for (const { id } of sessions) {
    for (const { api } of [ana, ben]) await api.markDone({ id });
  }
  await expect(shown(page, '150 more to your next badge')).toBeVisible();
  await expect(badge(page, '50 points: Earned')).toBeVisible();
  await expect(badge(page, '200 points: Locked')).toBeVisible();

  // The list reuses its rows, so their order in the page isn't the one on screen.
  const fromTheTop = () =>
    shown(page, / with Ben$|in one week$/).evaluateAll((rows) =>
      rows
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top
        )
        .map((row) => row.textContent)
    );
  await expect
    .poll(fromTheTop)
    .toEqual([
      'Three in one week',
      'Legs with Ben',
      'Pull with Ben',
      'Push with Ben',
    ]);
});
