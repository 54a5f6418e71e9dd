import { randomUUID } from 'node:crypto';

import { noticeBanner, pushesOf, refusePushes } from '../support/pushes';
import { button, expect, openFromMe, shown, test } from '../support/test';

test('a message’s banner opens its chat, where the next one needs none', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const page = await openApp(ana);
  const pushes = await pushesOf(world, page);
  const bensApp = await world.connect(ben);

  await bensApp.say(chatId, 'Squats at six?');
  await button(noticeBanner(page), 'Ben: Squats at six?').click();
  await expect(button(page, 'Plan workout')).toBeVisible();
  await expect(shown(page, 'Squats at six?')).toBeVisible();

  await bensApp.say(chatId, 'Or seven?');
  await world.catchUp();
  await bensApp.say(chatId, 'Or eight?');
  await expect(shown(page, 'Or eight?')).toBeVisible();
  expect(await noticeBanner(page).count()).toBe(0);
  await expect.poll(pushes).toHaveLength(3);
});

test('a request’s banner opens Requests from any screen, and a banner leaves by itself', async ({
  world,
  openApp,
}) => {
  const ana = await world.member();
  const page = await openApp(ana);
  const askAna = async (displayName: string) => {
    const { api } = await world.member({ displayName });
    await api.sendRequest({ id: randomUUID(), toId: ana.id });
  };
  await openFromMe(page, 'Settings');

  await askAna('Maya');
  await button(noticeBanner(page), /^Maya wants to train/).click();
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible();

  await askAna('Noor');
  await expect(noticeBanner(page)).toContainText('Noor');
  await expect(noticeBanner(page)).toBeHidden();
});

test('with permission refused, Settings says so and a reminder comes as a banner', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const { id, revision } = await ana.api.proposeSession({
    id: randomUUID(),
    chatId,
    startAt: '2027-02-01T18:00:00Z',
    durationMin: 60,
    workoutType: 'Legs',
    notes: 'Bring a belt',
  });
  await ben.api.confirmSession({ id, revision });
  const page = await openApp(ana);
  const pushes = await pushesOf(world, page);
  await refusePushes(page);
  await openFromMe(page, 'Settings');
  await expect(
    shown(page, 'Notifications are off on this phone')
  ).toBeVisible();
  await expect.poll(() => world.ctx.db.count('devices')).toBe(0);

  await world.setClock('2027-02-01T17:00:00Z');
  await button(noticeBanner(page), /^Legs with Ben/).click();
  await expect(shown(page, 'Bring a belt')).toBeVisible();
  expect(pushes()).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Open phone settings').click();
  await expect(shown(page, 'Notifications are off')).toBeHidden();
  await expect.poll(() => world.ctx.db.count('devices')).toBe(1);
});

test('a switch silences its kind alone, and stays on if it can’t be saved', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  const page = await openApp(ana);
  const pushes = await pushesOf(world, page);
  const messages = page.getByRole('switch', { name: 'Messages' });
  await openFromMe(page, 'Settings');
  await expect(messages).toBeChecked();

  await page.route('**/me/notifications', (route) => route.abort());
  await messages.click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(messages).toBeChecked();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(messages).not.toBeChecked();

  await (await world.connect(ben)).say(chatId, 'Squats at six?');
  await ben.api.setReadyToday({ ready: true });
  await world.catchUp();
  await expect(noticeBanner(page)).toContainText('Ben is ready today');
  expect(pushes()).toMatchObject([{ type: 'ready_today' }]);
});
