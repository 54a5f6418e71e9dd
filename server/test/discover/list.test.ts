import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { callRoute, httpDriver } from '../../../dev/src/driver/http';
import { startDevServer } from '../../../dev/src/server/startDevServer';
import { findCity, nearbyMetroIds } from '../../src/features/places/lookup';
import { expectRefusal, START, testWorld } from '../support/world';
import { addGym, hideEveryone } from './support';

const world = await testWorld();
beforeEach(async () => void (await hideEveryone(world)));

const namesOn = ({ items }) => items.map((card) => card.displayName);
const seenBy = async (member, query = {}) =>
  namesOn(await member.api.discover(query));

/** Equal matches, in the order that their activity ranks them. */
async function crowd(count) {
  const members = [];
  for (let place = 1; place <= count; place++) {
    const lastActiveAt = new Date(Date.parse(START) - place * 3_600_000);
    members.push(
      await world.member({ displayName: `No. ${place}`, lastActiveAt })
    );
  }
  return members;
}

test('a card says who the member is and what the two share, and nothing private', async () => {
  const gymId = await addGym(world, 'Ironworks');
  const me = await world.member({ gymId });
  const maya = await world.member({
    displayName: 'Maya',
    birthYear: 1998,
    gymId,
    level: 'advanced',
    goals: ['strength', 'mobility'],
    styles: ['yoga'],
  });
  await maya.api.setReadyToday({ ready: true });

  const response = await callRoute(world.url, me.token, 'discover');
  expect(await response.json()).toEqual({
    items: [
      {
        id: maya.id,
        displayName: 'Maya',
        age: 29,
        level: 'advanced',
        score: 30 + 8 + 7 + 2,
        readyToday: true,
        readyTodayUntil: '2027-02-01T23:59:59.999Z',
        avatarUrl: expect.stringMatching(/^\/photos\//),
        cardUrl: expect.stringMatching(/^\/photos\//),
        otherCity: null,
        former: false,
        shared: {
          gym: true,
          goals: ['strength'],
          styles: [],
          slots: [{ weekday: 0, part: 'morning' }],
        },
      },
    ],
  });
});

test('values of one filter are alternatives, and different filters all hold', async () => {
  const me = await world.member();
  await world.member({ displayName: 'Boxer', styles: ['boxing'] });
  await world.member({
    displayName: 'Yogi',
    styles: ['yoga'],
    level: 'beginner',
  });
  await world.member({ displayName: 'Lifter', level: 'beginner' });

  const style = ['boxing', 'yoga'];
  expect(await seenBy(me, { style })).toEqual(['Boxer', 'Yogi']);
  expect(await seenBy(me, { style, level: 'beginner' })).toEqual(['Yogi']);
});

test('Nearby adds the cities within 30 km, and their cards name them', async () => {
  const town = await findCity(
    world.ctx,
    nearbyMetroIds(Number(CITIES.manchester))[1]
  );
  const me = await world.member({ cityId: CITIES.manchester });
  await world.member({ displayName: 'Near', cityId: town.id });
  await world.member({ displayName: 'Far', cityId: CITIES.london });

  expect(await seenBy(me)).toEqual([]);
  expect((await me.api.discover({ nearby: true })).items).toMatchObject([
    { displayName: 'Near', otherCity: town.name },
  ]);
});

test('the next page loses nobody when cards of the first are acted on or become active', async () => {
  const me = await world.member();
  const members = await crowd(22);
  const { items, nextCursor: cursor } = await me.api.discover();
  expect(items).toHaveLength(20);

  await members[19].api.getMe();
  expect(await seenBy(me, { cursor })).toEqual(['No. 21', 'No. 22']);
  await me.api.skip({ userId: members[19].id });
  await me.api.sendRequest({ id: randomUUID(), toId: members[0].id });
  expect(await seenBy(me, { cursor })).toEqual(['No. 21', 'No. 22']);
  expect(await me.api.discover()).not.toHaveProperty('nextCursor');
});

test('a cursor works on any server, for its own member alone, and can’t be read or changed', async () => {
  const me = await world.member();
  const members = await crowd(21);
  const { nextCursor: cursor } = await me.api.discover();

  const other = await startDevServer({
    databaseUrl: world.databaseUrl,
    now: START,
  });
  onTestFinished(() => other.stop());
  expect(
    namesOn(await httpDriver(other.url, me.token).discover({ cursor }))
  ).toEqual(['No. 21']);

  const bytes = Buffer.from(cursor, 'base64url');
  expect(bytes.toString()).not.toMatch(/\d{9}/);
  await expectRefusal(members[0].api.discover({ cursor }), 'invalid_input');
  bytes[21] ^= 1;
  await expectRefusal(
    me.api.discover({ cursor: bytes.toString('base64url') }),
    'invalid_input'
  );
});

test.each([
  { goal: 'world_peace' },
  { style: ['yoga', 'chess'] },
  { gymId: 'ironworks' },
  { nearby: 'perhaps' },
  { cursor: '' },
  { cursor: 'nonsense' },
  { cursor: '\0%'.repeat(50) },
])('%j is refused as invalid input', async (query) => {
  const me = await world.member();
  await expectRefusal(me.api.discover(query), 'invalid_input');
});

test('an unfinished profile has no Discover', async () => {
  const me = await world.member({ mainPhotoId: null });
  await expectRefusal(me.api.discover(), 'profile_incomplete');
});

test('a skip shows in the next call, can be undone, and lasts 14 days', async () => {
  const me = await world.member();
  const { id: userId } = await world.member({ displayName: 'Ben' });

  await Promise.all([me.api.skip({ userId }), me.api.skip({ userId })]);
  expect(await seenBy(me)).toEqual([]);
  await me.api.undoSkip({ userId });
  expect(await seenBy(me)).toEqual(['Ben']);

  await me.api.skip({ userId });
  await world.setClock('2027-02-15T08:59:00Z');
  expect(await seenBy(me)).toEqual([]);
  await world.setClock('2027-02-15T09:02:00Z');
  expect(await seenBy(me)).toEqual(['Ben']);
});

test('only someone in sight can be skipped', async () => {
  const me = await world.member();
  const paused = await world.member({ findableBy: 'nobody' });
  await expectRefusal(me.api.skip({ userId: paused.id }), 'not_found');
  await expectRefusal(me.api.skip({ userId: randomUUID() }), 'not_found');
  await expectRefusal(me.api.skip({ userId: me.id }), 'invalid_input');
});

test('after a decline, only the sender waits 30 days to meet the other again', async () => {
  const ana = await world.member({ displayName: 'Ana' });
  const ben = await world.member({ displayName: 'Ben' });
  const { id } = await ana.api.sendRequest({ id: randomUUID(), toId: ben.id });
  expect([await seenBy(ana), await seenBy(ben)]).toEqual([[], []]);

  await ben.api.declineRequest({ id });
  await world.setClock('2027-03-03T08:59:00Z');
  expect([await seenBy(ana), await seenBy(ben)]).toEqual([[], ['Ana']]);
  await world.setClock('2027-03-03T09:02:00Z');
  expect(await seenBy(ana)).toEqual(['Ben']);
});
