import { expect, test } from 'vitest';

import { CITIES, linkBuddies } from '../../../dev/src/driver/fixtures';
import { testWorld } from '../support/world';

const world = await testWorld();

const setReady = ({ api }, ready = true) => api.setReadyToday({ ready });

async function moveTo({ api }, cityId) {
  return api.saveProfile({ ...(await api.getMe()), cityId });
}

async function watchPushes({ id, api }) {
  await api.registerDevice({ token: id, platform: 'ios' });
  return async () => {
    await world.catchUp();
    return world.pushes.sentTo(id);
  };
}

test.each([
  ['london', '2027-02-01T09:00:00Z', '2027-02-01T23:59:59.999Z'],
  ['sydney', '2027-02-01T14:00:00Z', '2027-02-02T12:59:59.999Z'],
  ['losAngeles', '2027-02-02T06:00:00Z', '2027-02-02T07:59:59.999Z'],
  // The clocks go forward, so this day has 23 hours.
  ['london', '2027-03-28T00:30:00Z', '2027-03-28T22:59:59.999Z'],
])(
  'set in %s at %s, it holds until the local day ends',
  async (city, now, until) => {
    const member = await world.member({ cityId: CITIES[city] });
    await world.setClock(now);
    expect((await setReady(member)).readyTodayUntil).toBe(until);

    await world.setClock(new Date(Date.parse(until) + 1));
    expect((await member.api.getMe()).readyTodayUntil).toBeNull();
  }
);

test('buddies get one push a day, however often the switch is flipped', async () => {
  const { ana, ben, chatId } = await world.buddies();
  const pushes = await watchPushes(ben);

  await Promise.all([setReady(ana), setReady(ana), setReady(ana)]);
  expect((await setReady(ana, false)).readyTodayUntil).toBeNull();
  await setReady(ana);
  expect(await pushes()).toMatchObject([
    { type: 'ready_today', title: 'Ana is ready today', data: { chatId } },
  ]);

  await world.setClock('2027-02-02T00:00:01Z');
  await setReady(ana);
  expect(await pushes()).toHaveLength(2);
});

test('each sender has their own push, and strangers get none', async () => {
  const { ana, ben } = await world.buddies();
  const cleo = await world.member({ displayName: 'Cleo' });
  await linkBuddies(world, ben, cleo);
  const [bensPushes, cleosPushes] = [
    await watchPushes(ben),
    await watchPushes(cleo),
  ];

  await setReady(ana);
  await setReady(cleo);

  expect(await bensPushes()).toHaveLength(2);
  expect(await cleosPushes()).toEqual([]);
});

test('changing city ends it at the sooner midnight, and earns no second push', async () => {
  const { ana, ben } = await world.buddies();
  const pushes = await watchPushes(ben);
  await setReady(ana);

  expect((await moveTo(ana, CITIES.sydney)).readyTodayUntil).toBe(
    '2027-02-01T12:59:59.999Z'
  );
  await world.setClock('2027-02-01T13:30:00Z');
  await setReady(ana);

  expect(await pushes()).toHaveLength(1);
});

test('a buddy’s open list hears of each change', async () => {
  const { ana, ben } = await world.buddies();
  const phone = await world.connect(ben);
  const refreshes = () =>
    phone.received('changed').filter(({ lists }) => lists.includes('buddies'));

  await setReady(ana);
  await setReady(ana, false);

  await expect.poll(refreshes).toHaveLength(2);
});
