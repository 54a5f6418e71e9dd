import { audit } from '../support/audit';
import { fullPair, longText } from '../support/audit/longTexts';
import { goOffline } from '../support/network';
import { noticeBanner } from '../support/pushes';
import {
  button,
  expect,
  heading,
  openFromMe,
  openTab,
  test,
} from '../support/test';

test('every screen: empty, with a next step', async ({ world, openApp }) => {
  const page = await openApp(await world.member());
  await audit('empty-discover', button(page, 'Invite a friend'));
  await openTab(page, 'Requests');
  await audit('empty-requests', button(page, 'Find partners'));
  await openTab(page, 'Buddies');
  await audit('empty-buddies', button(page, 'Find partners'));
  await openTab(page, 'Schedule');
  await audit('empty-schedule', button(page, 'Plan a workout'));
  await button(page, 'Plan a workout').click();
  await audit('empty-editor', button(page, 'Find partners'));
  await button(page, 'Find partners').click();
  await openFromMe(page, /^Rewards/);
  await audit('empty-rewards', heading(page, 'How to earn points'));
});

test('every screen: loading, failed and offline', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member());
  const invite = page.waitForRequest('**/invite*');
  let fail = () => {};
  await page.route('**/invite*', (route) => (fail = () => route.abort()));
  await button(page, 'Invite').click();
  await invite;
  await audit('loading', page.getByRole('progressbar'));

  await goOffline(page);
  await fail();
  await page.unroute('**/invite*');
  await audit('failed', button(page, 'Try again'));
  await button(page, 'Back').click();
  await openTab(page, 'Buddies');
  await page.getByRole('switch').click();
  await audit('retry-toast', button(page, 'Retry'));
});

test('every screen: a notice’s banner', async ({ world, openApp }) => {
  const { ana, ben, chatId } = await fullPair(world);
  const page = await openApp(ben);
  await expect(button(page, 'Invite a friend')).toBeVisible();
  await (await world.connect(ana)).say(chatId, longText(200));
  await audit('banner', noticeBanner(page));
});
