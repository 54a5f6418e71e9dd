import { CITIES } from '../../dev/src/driver/fixtures';
import { openChatWith } from '../support/chat';
import { buildProfile } from '../support/onboarding';
import { cards } from '../support/planning';
import { noticeBanner, pushesOf } from '../support/pushes';
import { signUp } from '../support/signUp';
import { button, expect, openTab, shown, test } from '../support/test';

test('two strangers match, plan a workout, are reminded, and finish it', async ({
  world,
  openApp,
}) => {
  test.slow();
  const elsewhere = await world.member({ cityId: CITIES.sydney });
  await elsewhere.api.addGym({
    cityId: CITIES.london,
    name: 'Ironworks',
    address: '14 Foundry Lane',
  });
  const [ana, ben] = [await openApp(), await openApp()];

  await test.step('the first member of a city finds it empty', async () => {
    await signUp(world, ben, 'ben@example.com');
    await buildProfile(ben, { name: 'Ben', gym: 'Ironworks' });
    await expect(shown(ben, 'No matches yet — widen filters.')).toBeVisible();
  });

  await test.step('someone from the same gym sees him first, and they connect', async () => {
    await world.member({ displayName: 'Cleo' });
    await signUp(world, ana, 'ana@example.com');
    await buildProfile(ana, { name: 'Ana', gym: 'Ironworks' });
    await expect(button(ana, /^Connect with/).first()).toHaveAccessibleName(
      'Connect with Ben'
    );

    await button(ana, 'Connect with Ben').click();
    await ana.getByLabel('Note', { exact: true }).fill('Squats before work?');
    await button(ana, 'Send request').click();
    await openTab(ben, 'Requests');
    await button(ben, /^Accept/).click();
    await openChatWith(ben, 'Ana');
    await openChatWith(ana, 'Ben');
    await expect(shown(ben, 'Squats before work?')).toBeVisible();
  });

  await test.step('she proposes tomorrow at 07:00, and he confirms', async () => {
    await button(ana, 'Plan workout').click();
    await button(ana, 'Propose session').click();
    await expect(cards(ben, 'Full body')).toContainText(
      'Tue 2 Feb, 07:00–08:00'
    );
    await button(ben, 'Confirm').click();
    for (const page of [ana, ben]) {
      await expect(cards(page, 'Full body')).toContainText('Confirmed');
      await button(page, 'Back').click();
      await openTab(page, 'Schedule');
      await expect(cards(page, 'Full body')).toContainText('Confirmed');
    }
  });

  await test.step('both phones are reminded an hour before', async () => {
    const phones = [await pushesOf(world, ana), await pushesOf(world, ben)];
    await world.setClock('2027-02-02T06:00:00Z');
    expect(phones.map((pushes) => pushes()[0].type)).toEqual([
      'reminder',
      'reminder',
    ]);
    await expect(noticeBanner(ana)).toContainText('Full body with Ben');
  });

  await test.step('both mark it Done, for 10 points on top of their first buddy’s 5', async () => {
    await world.setClock('2027-02-02T08:00:00Z');
    for (const page of [ana, ben]) {
      await button(page, 'Mark Done').click();
      await openTab(page, 'Me');
    }
    for (const page of [ana, ben])
      await expect(button(page, 'Rewards: 15 points')).toBeVisible();
  });
});
