import { LIMITS, type PhotoSize, Refusal } from '@repfellow/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export type Renditions = Record<PhotoSize, Buffer>;

const CARD_EDGE = 960;
const AVATAR_EDGE = 256;
const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;

// A decoded picture is many times its file, so uploads take turns, and
// libvips keeps none of them: no picture comes twice.
const inTurn = pLimit(2);
sharp.cache(false);

/** Checks an upload, and makes its three JPEGs: upright, and with no metadata. */
export async function makeRenditions(file: UploadedFile): Promise<Renditions> {
  // Checked here, so that sharp's other decoders never see a member's bytes.
  if (!JPEG_OR_PNG.test(file.bytes.toString('hex', 0, 8)))
    throw Refusal.ofField('file', `“${file.name}” is not a JPEG or PNG photo.`);

  return inTurn(async () => {
    const picture = await decode(file);
    return {
      full: await picture().jpeg({ quality: 82 }).toBuffer(),
      card: await fitCard(picture),
      // Where a tall picture is cut square, the face is near its top.
      avatar: await picture()
        .resize(AVATAR_EDGE, AVATAR_EDGE, { position: 'top' })
        .jpeg()
        .toBuffer(),
    };
  });
}

function within(picture: Sharp, edge: number): Sharp {
  return picture.resize(edge, edge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Decodes once to bare pixels, from which each size is made. */
async function decode({ name, bytes }: UploadedFile): Promise<() => Sharp> {
  const refuseAsDamaged = (): never => {
    throw Refusal.ofField(
      'file',
      `“${name}” is cut off or damaged. Pick a whole JPEG or PNG photo.`
    );
  };

  const source = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await source.metadata().catch(refuseAsDamaged);
  if (width * height > LIMITS.photoMegapixels * 1e6) {
    throw new Refusal(
      'too_large',
      `“${name}” is ${width} × ${height} pixels. A photo can have at most ${LIMITS.photoMegapixels} megapixels.`
    );
  }

  const { data, info } = await within(source, LIMITS.photoEdge)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return () => sharp(data, { raw: info });
}

/** A busy picture compresses badly, so it shrinks until it fits. */
async function fitCard(
  picture: () => Sharp,
  edge = CARD_EDGE
): Promise<Buffer> {
  const card = await within(picture(), edge).jpeg({ quality: 70 }).toBuffer();
  return card.length <= LIMITS.cardPhotoBytes
    ? card
    : fitCard(picture, Math.floor(edge * 0.8));
}
