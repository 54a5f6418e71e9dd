import sharp from 'sharp';

import {
  noisyPicture,
  plainPicture,
  sendPhoto,
} from '../../dev/src/driver/pictures';
import { chooseFile } from '../support/onboarding';
import { button, expect, openTab, shown, test } from '../support/test';

/** Opens Photos for a member who has this many profile photos. */
async function openPhotos({ world, openApp }, count = 1) {
  const member = await world.member({ mainPhotoId: null });
  const jpeg = await plainPicture().jpeg().toBuffer();
  const ids = [];
  while (ids.length < count) ids.push((await sendPhoto(member.api, jpeg)).id);

  const page = await openApp(member);
  await openTab(page, 'Me');
  await button(page, /^Photos/).click();
  const storedIds = async () =>
    (await member.api.getMe()).photos.map(({ id }) => id);
  return { page, api: member.api, ids, storedIds };
}

const picture = (page, number) =>
  page.getByRole('img', { name: `Profile photo ${number}` });

async function drag(page, from, to) {
  const target = await picture(page, to).boundingBox();
  await picture(page, from).hover();
  await page.mouse.down();
  // A held photo grows as it lifts.
  await expect
    .poll(async () => (await picture(page, from).boundingBox()).width)
    .toBeGreaterThan(target.width * 1.09);
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 }
  );
  await expect
    .poll(async () => (await picture(page, to).boundingBox()).x)
    .toBeGreaterThan(target.x + target.width);
  await page.mouse.up();
}

test('acceptance 12: Photo permission denied', async ({ world, openApp }) => {
  const { page } = await openPhotos({ world, openApp });
  await page.evaluate(() =>
    sessionStorage.setItem('photoPermission', 'denied')
  );

  await button(page, 'Add a profile photo').click();
  await button(page, 'Choose from library').click();
  const prompt = page.getByRole('dialog', {
    name: 'Allow access to your photos',
  });
  await button(prompt, 'Open settings').click();

  await button(page, 'Add a profile photo').click();
  await chooseFile(page);
  await expect(picture(page, 2)).toBeVisible();
});

test('a large sideways picture is resized and turned before it is sent', async ({
  world,
  openApp,
}) => {
  const { page, api, storedIds } = await openPhotos({ world, openApp });
  const large = await noisyPicture(2400, 1800, 1)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();
  expect(large.length).toBeGreaterThan(4 * 2 ** 20);

  await button(page, 'Add a gym photo').click();
  await chooseFile(page, large);
  await expect(button(page, 'Edit gym photo 1')).toBeVisible({
    timeout: 60_000,
  });

  const full = await api.getPhotoFile({
    id: (await storedIds())[1],
    size: 'full',
  });
  expect(await sharp(full).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('a file that is no picture is named as such, and adds nothing', async ({
  world,
  openApp,
}) => {
  const { page } = await openPhotos({ world, openApp });
  await button(page, 'Add a gym photo').click();
  await chooseFile(page, Buffer.from('Not a picture.'));

  await expect(
    shown(page, /can’t be opened as a photo.*JPEG or PNG/)
  ).toBeVisible();
  await expect(shown(page, '1 of 6 used')).toBeVisible();
});

test('a failed upload can be retried or discarded', async ({
  world,
  openApp,
}) => {
  const { page, storedIds } = await openPhotos({ world, openApp });
  await page.route('**/photos', (route) => route.abort(), { times: 2 });

  await button(page, 'Add a gym photo').click();
  await chooseFile(page);
  await button(page, 'Discard upload').click();
  await expect(shown(page, '1 of 6 used')).toBeVisible();

  await button(page, 'Add a profile photo').click();
  await chooseFile(page);
  await button(page, 'Retry upload').click();

  await expect(picture(page, 2)).toBeVisible();
  await expect(button(page, 'Retry upload')).toHaveCount(0);
  expect(await storedIds()).toHaveLength(2);
});

test('a photo is dragged to the front, and slides back if that can’t be saved', async ({
  world,
  openApp,
}) => {
  const { page, ids, storedIds } = await openPhotos({ world, openApp }, 3);
  await picture(page, 1).hover();
  const front = (await picture(page, 1).boundingBox()).x;
  const firstPhotosPlace = async () => (await picture(page, 1).boundingBox()).x;
  await page.route('**/photos/order', (route) => route.abort(), { times: 1 });

  await drag(page, 3, 1);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect.poll(firstPhotosPlace).toBeCloseTo(front);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await storedIds()).toEqual(ids);

  await picture(page, 3).hover();
  await drag(page, 3, 1);
  await expect.poll(storedIds).toEqual([ids[2], ids[0], ids[1]]);
  await expect.poll(firstPhotosPlace).toBeCloseTo(front);
});

test('photos are ordered and deleted with no dragging', async ({
  world,
  openApp,
}) => {
  const { page, ids, storedIds } = await openPhotos({ world, openApp }, 3);
  const [first, second, third] = ids;

  await picture(page, 3).click();
  await button(page, 'Make main photo').click();
  await expect.poll(storedIds).toEqual([third, first, second]);

  await button(page, 'Edit profile photo 2').click();
  await button(page, 'Move later').click();
  await expect.poll(storedIds).toEqual([third, second, first]);

  await button(page, 'Edit profile photo 1').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete photo').click();
  await expect(shown(page, '2 of 6 used')).toBeVisible();
  expect(await storedIds()).toEqual([second, first]);
});

test('with six photos, the only profile photo can be replaced but not deleted', async ({
  world,
  openApp,
}) => {
  const { page, api, ids, storedIds } = await openPhotos({ world, openApp });
  const jpeg = await plainPicture().jpeg().toBuffer();
  for (let count = 1; count < 6; count++)
    await sendPhoto(api, jpeg, { kind: 'gym' });
  await expect(shown(page, '6 of 6 used')).toBeVisible();
  await expect(button(page, /^Add a .* photo/)).toHaveCount(0);

  await button(page, 'Edit profile photo 1').click();
  await expect(button(page, 'Replace')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await button(page, 'Replace').click();
  await chooseFile(page);

  await expect.poll(storedIds).not.toContain(ids[0]);
  expect(await storedIds()).toHaveLength(6);
});
