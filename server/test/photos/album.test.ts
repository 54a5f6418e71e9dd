import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { addNewcomer } from '../../../dev/src/driver/newcomer';
import { plainPicture, sendPhoto } from '../../../dev/src/driver/pictures';
import { UserRow } from '../../src/db/entities';
import { createLog } from '../../src/log';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld({ services: { log: createLog('silent') } });
const JPEG = await plainPicture(30, 40).jpeg().toBuffer();

const photoIds = async ({ api }) =>
  (await api.getMe()).photos.map(({ id }) => id);
const filesOf = (id) =>
  [...world.photoFiles.keys()].filter((key) => key.startsWith(id));
const rowOf = ({ id }) => world.ctx.db.findOneByOrFail(UserRow, { id });

async function memberWith(...kinds) {
  const member = await addNewcomer(world);
  const ids = [];
  for (const kind of kinds)
    ids.push((await sendPhoto(member.api, JPEG, { kind })).id);
  return { ...member, ids };
}

test('of ten uploads at the same moment, six are kept and the rest leave no file', async () => {
  const kim = await memberWith();
  const files = world.photoFiles.size;

  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => sendPhoto(kim.api, JPEG))
  );

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(4).fill('limit_reached')
  );
  expect(await photoIds(kim)).toHaveLength(6);
  expect(world.photoFiles.size - files).toBe(18);
});

test('a retry with the same id adds nothing, also of the sixth photo', async () => {
  const kim = await memberWith('profile', 'gym', 'gym', 'gym', 'gym');
  const id = randomUUID();

  const [first, second] = await Promise.all([
    sendPhoto(kim.api, JPEG, { id }),
    sendPhoto(kim.api, JPEG, { id }),
  ]);

  expect(second).toEqual(first);
  expect(await photoIds(kim)).toHaveLength(6);
  expect(filesOf(id)).toHaveLength(3);
});

test('the last profile photo can’t be deleted, but can be replaced, even with six', async () => {
  const kim = await memberWith('profile', 'gym', 'gym', 'gym', 'gym', 'gym');
  const [old, ...gym] = kim.ids;
  await expectRefusal(
    kim.api.deletePhoto({ id: old }),
    'invalid_state',
    /replace/
  );

  const replacement = { id: randomUUID(), replaces: old };
  await sendPhoto(kim.api, JPEG, replacement);
  await sendPhoto(kim.api, JPEG, replacement);

  expect(await photoIds(kim)).toEqual([replacement.id, ...gym]);
  expect(filesOf(old)).toEqual([]);
});

test('a gym photo can’t take the place of the last profile photo', async () => {
  const kim = await memberWith('profile');
  await expectRefusal(
    sendPhoto(kim.api, JPEG, { kind: 'gym', replaces: kim.ids[0] }),
    'not_found'
  );
});

test('of two profile photos deleted at the same moment, one stays', async () => {
  const kim = await memberWith('profile', 'profile');
  await Promise.allSettled(kim.ids.map((id) => kim.api.deletePhoto({ id })));
  expect(await photoIds(kim)).toEqual([(await rowOf(kim)).mainPhotoId]);
});

test('an order must name each photo of its kind once', async () => {
  const kim = await memberWith('profile', 'profile', 'gym');
  const [first, second, gym] = kim.ids;
  for (const ids of [
    [second],
    [second, second],
    [second, gym],
    [second, first, gym],
  ])
    await expectRefusal(
      kim.api.orderPhotos({ kind: 'profile', ids }),
      'invalid_state'
    );
  expect(await photoIds(kim)).toEqual(kim.ids);
});

test('another member’s photo can’t be written over, replaced, ordered or deleted', async () => {
  const kim = await memberWith('profile', 'profile');
  const { api } = await memberWith('profile');
  const [id] = kim.ids;
  const before = await kim.api.getPhotoFile({ id, size: 'full' });
  const red = await plainPicture(30, 40, 'red').jpeg().toBuffer();

  await expectRefusal(sendPhoto(api, red, { id }), 'invalid_input');
  await expectRefusal(sendPhoto(api, red, { replaces: id }), 'not_found');
  await expectRefusal(
    api.orderPhotos({ kind: 'profile', ids: [id] }),
    'invalid_state'
  );
  await expectRefusal(api.deletePhoto({ id }), 'not_found');

  expect(await photoIds(kim)).toEqual(kim.ids);
  expect(await kim.api.getPhotoFile({ id, size: 'full' })).toEqual(before);
});

test('a disk that fills halfway keeps the old photo and nothing of the new one', async () => {
  const kim = await memberWith('profile');
  const { photoStore } = world.ctx;
  const { put } = photoStore;
  vi.spyOn(photoStore, 'put')
    .mockImplementationOnce(put)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  const replacement = { id: randomUUID(), replaces: kim.ids[0] };

  await expect(sendPhoto(kim.api, JPEG, replacement)).rejects.toThrow(/50\d/);

  expect(await photoIds(kim)).toEqual(kim.ids);
  expect(filesOf(kim.ids[0])).toHaveLength(3);
  expect(filesOf(replacement.id)).toEqual([]);
});

test('after any run of changes, the list, the main photo and the files agree', async () => {
  const change = fc.record({
    action: fc.constantFrom('add', 'add', 'replace', 'delete', 'rotate'),
    kind: fc.constantFrom('profile', 'gym'),
    at: fc.nat(5),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(change, { minLength: 8, maxLength: 16 }),
      async (changes) => {
        const kim = await memberWith();
        const album = { profile: [], gym: [] };
        const files = world.photoFiles.size;

        for (const { action, kind, at } of changes) {
          const ids = album[kind];
          const position = at % ids.length;
          if (action === 'add' || ids.length === 0) {
            if (album.profile.length + album.gym.length < 6)
              ids.push((await sendPhoto(kim.api, JPEG, { kind })).id);
          } else if (action === 'replace') {
            ids[position] = (
              await sendPhoto(kim.api, JPEG, { kind, replaces: ids[position] })
            ).id;
          } else if (action === 'rotate') {
            ids.push(...ids.splice(0, position));
            await kim.api.orderPhotos({ kind, ids });
          } else if (kind === 'gym' || ids.length > 1) {
            await kim.api.deletePhoto({ id: ids.splice(position, 1)[0] });
          }
        }

        const all = [...album.profile, ...album.gym];
        expect(await photoIds(kim)).toEqual(all);
        expect((await rowOf(kim)).mainPhotoId).toBe(album.profile[0] ?? null);
        expect(world.photoFiles.size - files).toBe(all.length * 3);
      }
    ),
    { numRuns: 8 }
  );
});

test('a deletion during uploads and a save leaves no photo and no profile', async () => {
  const kim = await world.member({ bio: 'Hello', gender: 'woman' });
  const me = await kim.api.getMe();
  const files = world.photoFiles.size;
  await sendPhoto(kim.api, JPEG);

  await Promise.allSettled([
    sendPhoto(kim.api, JPEG),
    sendPhoto(kim.api, JPEG),
    kim.api.deleteAccount(),
    kim.api.saveProfile({ ...me, cityId: me.city.id }),
  ]);

  expect(world.photoFiles.size).toBe(files);
  expect(await rowOf(kim)).toMatchObject({
    status: 'deleted',
    displayName: '',
    bio: '',
    birthYear: null,
    cityId: null,
    gender: null,
    slotMask: 0,
    mainPhotoId: null,
  });
});
