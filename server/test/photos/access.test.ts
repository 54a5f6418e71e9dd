import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { linkBuddies } from '../../../dev/src/driver/fixtures';
import { callRoute } from '../../../dev/src/driver/http';
import { addNewcomer } from '../../../dev/src/driver/newcomer';
import { plainPicture, sendPhoto } from '../../../dev/src/driver/pictures';
import { testWorld } from '../support/world';

const world = await testWorld();
const JPEG = await plainPicture(30, 40).jpeg().toBuffer();

const load = (viewer, { id }, inviteCode) =>
  callRoute(world.url, viewer.token, 'getPhotoFile', {
    id,
    size: 'card',
    inviteCode,
  });
const statusOf = async (...request) => (await load(...request)).status;

test('a photo’s address needs a token, and only the phone may keep the answer', async () => {
  const [owner, stranger] = [await world.member(), await world.member()];
  const photo = await sendPhoto(owner.api, JPEG);

  expect((await fetch(world.url + photo.url)).status).toBe(401);
  const { status, headers } = await load(stranger, photo);
  expect(status).toBe(200);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toMatch(/^private, max-age/);
});

test('behind a block, a photo answers as one that doesn’t exist', async () => {
  const { ana, ben } = await world.buddies();
  const photo = await sendPhoto(ana.api, JPEG);
  await ana.api.block({ userId: ben.id });

  const [blocked, missing] = [
    await load(ben, photo),
    await load(ben, { id: randomUUID() }),
  ];
  expect(blocked.status).toBe(404);
  expect(await blocked.json()).toEqual(await missing.json());
});

test('an unfinished profile’s photos are its owner’s alone', async () => {
  const owner = await addNewcomer(world);
  const photo = await sendPhoto(owner.api, JPEG);

  expect(await statusOf(owner, photo)).toBe(200);
  expect(await statusOf(await world.member(), photo)).toBe(404);
});

test('a paused member’s photos go to buddies, and to whoever holds the present invite code', async () => {
  const owner = await world.member({ findableBy: 'nobody' });
  const [buddy, stranger] = [await world.member(), await world.member()];
  await linkBuddies(world, owner, buddy);
  const photo = await sendPhoto(owner.api, JPEG);
  const { code } = await owner.api.getInvite();

  expect(await statusOf(buddy, photo)).toBe(200);
  expect(await statusOf(stranger, photo)).toBe(404);
  expect(
    await statusOf(stranger, photo, (await buddy.api.getInvite()).code)
  ).toBe(404);
  expect(await statusOf(stranger, photo, code)).toBe(200);

  await owner.api.renewInvite();
  expect(await statusOf(stranger, photo, code)).toBe(404);
});
