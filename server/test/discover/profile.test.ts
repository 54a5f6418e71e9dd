import { randomUUID } from 'node:crypto';
import { MemberProfile } from '@repfellow/contract';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { callRoute } from '../../../dev/src/driver/http';
import { testWorld } from '../support/world';
import { addGym } from './support';

const world = await testWorld();

async function rawProfile(viewer, id) {
  const response = await callRoute(world.url, viewer.token, 'getMember', {
    id,
  });
  return { status: response.status, body: await response.json() };
}

test('a profile explains its score, and holds nothing beyond the contract', async () => {
  const gymId = await addGym(world, 'Ironworks');
  const me = await world.member({ gymId });
  const maya = await world.member({
    gymId,
    bio: 'Happy to spot.',
    sessionsDone: 14,
    styles: ['weights', 'yoga'],
  });

  const { body } = await rawProfile(me, maya.id);
  expect(body).toMatchObject({
    bio: 'Happy to spot.',
    sessionsDone: 14,
    gym: { name: 'Ironworks' },
    photos: [{ kind: 'profile' }],
    styles: ['weights', 'yoga'],
    shared: { styles: ['weights'] },
    score: 60,
    scoreParts: { gym: 30, goals: 8, level: 15, styles: 5, slots: 2 },
  });
  expect(body).toEqual(MemberProfile.parse(body));
});

test.each([
  ['2027-02-01T00:00:00Z', CITIES.london, 'today'],
  ['2027-01-31T23:59:00Z', CITIES.london, 'this_week'],
  ['2027-01-31T14:00:00Z', CITIES.sydney, 'today'],
  ['2027-01-25T10:00:00Z', CITIES.london, 'this_week'],
  ['2027-01-25T08:00:00Z', CITIES.london, 'this_month'],
  ['2027-01-02T08:00:00Z', CITIES.london, null],
])('activity at %s in city %s reads as %s', async (time, cityId, active) => {
  const me = await world.member();
  const { id } = await world.member({ cityId, lastActiveAt: new Date(time) });
  expect(await me.api.getMember({ id })).toMatchObject({ active });
});

test('the relationship follows a request from both sides', async () => {
  const [ana, ben] = [await world.member(), await world.member()];
  const between = async (viewer, { id }) =>
    (await viewer.api.getMember({ id })).relationship;
  expect(await between(ana, ana)).toEqual({ kind: 'self' });
  expect(await between(ana, ben)).toEqual({ kind: 'stranger' });

  const requestId = randomUUID();
  await ana.api.sendRequest({ id: requestId, toId: ben.id });
  expect(await between(ana, ben)).toEqual({ kind: 'request_sent', requestId });
  expect(await between(ben, ana)).toEqual({
    kind: 'request_received',
    requestId,
  });

  const { chatId } = await ben.api.acceptRequest({ id: requestId });
  expect(await between(ana, ben)).toEqual({ kind: 'buddy', chatId });
});

test.each([
  { status: 'hidden' },
  { status: 'suspended' },
  { mainPhotoId: null },
  { findableBy: 'nobody' },
  { findableBy: 'same_gender', gender: 'woman' },
])('a stranger with %j answers as nobody does', async (traits) => {
  const me = await world.member({ gender: 'man' });
  const answer = await rawProfile(me, (await world.member(traits)).id);
  expect(answer.status).toBe(404);
  expect(answer).toEqual(await rawProfile(me, randomUUID()));
});
