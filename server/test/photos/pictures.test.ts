import { LIMITS, PHOTO_SIZES } from '@repfellow/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { addNewcomer } from '../../../dev/src/driver/newcomer';
import {
  noisyPicture,
  plainPicture,
  sendPhoto,
} from '../../../dev/src/driver/pictures';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

/** Uploads a picture, and gives each size as it is served. */
async function served(bytes) {
  const { api } = await addNewcomer(world);
  const { id } = await sendPhoto(api, bytes);
  const [full, card, avatar] = await Promise.all(
    PHOTO_SIZES.map((size) => api.getPhotoFile({ id, size }))
  );
  return { full, card, avatar };
}

async function expectRefusedWithoutTrace(bytes, code, message) {
  const { api } = await addNewcomer(world);
  const files = world.photoFiles.size;
  await expectRefusal(sendPhoto(api, bytes), code, message);
  expect((await api.getMe()).photos).toEqual([]);
  expect(world.photoFiles.size).toBe(files);
}

/** Each channel rounded to 0 or 1. */
async function colourAt(jpeg, left, top) {
  const pixel = await sharp(jpeg)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test('case 5: a sideways JPEG with GPS tags is served upright, with no EXIF', async () => {
  const redCorner = await plainPicture(200, 200, 'red').png().toBuffer();
  const sideways = await plainPicture(1600, 1200, 'blue')
    .composite([{ input: redCorner, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Kim Lee' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });

  const sizes = await served(sideways);

  expect(await sharp(sizes.full).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
  expect(await colourAt(sizes.full, 1100, 100)).toEqual([1, 0, 0]);
  for (const jpeg of Object.values(sizes)) {
    const { format, exif, xmp, iptc, icc, orientation } =
      await sharp(jpeg).metadata();
    expect({ format, exif, xmp, iptc, icc, orientation }).toEqual({
      format: 'jpeg',
    });
  }
});

test.each([
  ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['text', Buffer.from('Not a picture at all.')],
  [
    'SVG',
    Buffer.from('<svg width="9" height="9"><rect width="9" height="9"/></svg>'),
  ],
  ['WebP', await plainPicture().webp().toBuffer()],
  ['an empty file', Buffer.alloc(0)],
])('case 6: %s named photo.jpg is refused, naming JPEG and PNG', (_, bytes) =>
  expectRefusedWithoutTrace(bytes, 'invalid_input', /photo\.jpg.*JPEG or PNG/)
);

test.each([
  ['jpeg', false],
  ['jpeg', true],
  ['png', false],
  ['png', true],
])(
  'a %s (progressive: %s) that is cut off anywhere is refused',
  async (format, progressive) => {
    const whole = await noisyPicture(120, 160, 1)
      .toFormat(format, { progressive })
      .toBuffer();
    // The last bytes of a file only mark its end.
    const anyCut = fc.integer({ min: 8, max: whole.length - 32 });
    await fc.assert(
      fc.asyncProperty(anyCut, (cut) =>
        expectRefusedWithoutTrace(
          whole.subarray(0, cut),
          'invalid_input',
          /photo\.jpg.*cut off/
        )
      ),
      { numRuns: 12 }
    );
  }
);

test('a file of 2 MB is taken, and one byte more is refused', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const padded = (length) => Buffer.concat([jpeg], length);

  expect((await served(padded(LIMITS.photoBytes))).full.length).toBeLessThan(
    10_000
  );
  await expectRefusedWithoutTrace(
    padded(LIMITS.photoBytes + 1),
    'too_large',
    /2 MB/
  );
});

test.each([
  [4097, 3000, 'jpeg', false],
  [1601, 1200, 'jpeg', true],
  [1200, 1601, 'png', false],
])(
  'a small file of %i × %i pixels is refused (%s, progressive: %s)',
  async (width, height, format, progressive) => {
    const bytes = await plainPicture(width, height)
      .toFormat(format, { progressive })
      .toBuffer();
    await expectRefusedWithoutTrace(
      bytes,
      'too_large',
      `photo.jpg” is ${width} × ${height}`
    );
  }
);

test.each([
  [4032, 3024, 1600, 1200],
  [90, 60, 90, 60],
  [1, 1, 1, 1],
  [4096, 1, 1600, 1],
])(
  '%i × %i pixels are kept as %i × %i',
  async (width, height, keptWidth, keptHeight) => {
    const { full, avatar } = await served(
      await plainPicture(width, height).jpeg().toBuffer()
    );
    expect(await sharp(full).metadata()).toMatchObject({
      width: keptWidth,
      height: keptHeight,
    });
    expect((await sharp(avatar).metadata()).width).toBeLessThanOrEqual(256);
  }
);

test.each([
  [
    'a see-through PNG',
    plainPicture(9, 9, 'black').ensureAlpha(0).png(),
    [1, 1, 1],
  ],
  [
    'a grey PNG',
    plainPicture(9, 9, 'white').toColourspace('b-w').png(),
    [1, 1, 1],
  ],
  [
    'a 16-bit PNG',
    plainPicture(9, 9, 'red').toColourspace('rgb16').png(),
    [1, 0, 0],
  ],
  [
    'an opaque PNG with alpha',
    plainPicture(9, 9, 'red').ensureAlpha().png(),
    [1, 0, 0],
  ],
  [
    'a CMYK JPEG',
    plainPicture(9, 9, 'red').toColourspace('cmyk').jpeg(),
    [1, 0, 0],
  ],
])('%s keeps its look', async (_, picture, colour) => {
  const { full } = await served(await picture.toBuffer());
  expect(await colourAt(full, 4, 4)).toEqual(colour);
});

test('a card is at most 100 KB, even of pure noise', async () => {
  const noise = await noisyPicture(960, 960, 2)
    .jpeg({ quality: 95 })
    .toBuffer();
  expect((await served(noise)).card.length).toBeLessThanOrEqual(100_000);
});
