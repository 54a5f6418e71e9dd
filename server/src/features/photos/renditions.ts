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
const inTurn = pLimit(1);
sharp.cache(false);

/** Checks an upload, and makes its three JPEGs: upright, and with no metadata. */
export async function makeRenditions(file: UploadedFile): Promise<Renditions> {
  // Checked here, so that sharp's other decoders never see a member's bytes.
  if (!JPEG_OR_PNG.test(file.bytes.toString('hex', 0, 8)))
    throw Refusal.ofField('file', `“${file.name}” is not a JPEG or PNG photo.`);

  return inTurn(async () => {
    const full = await makeFull(file);
    return { full, card: await makeCard(full), avatar: await makeAvatar(full) };
  });
}

async function makeFull({ name, bytes }: UploadedFile): Promise<Buffer> {
  const refuseAsDamaged = (): never => {
    throw Refusal.ofField(
      'file',
      `“${name}” is cut off or damaged. Pick a whole JPEG or PNG photo.`
    );
  };

  const source = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height, format, isProgressive } = await source
    .metadata()
    .catch(refuseAsDamaged);
  // Only a baseline JPEG, as cameras write, can be shrunk while it is read.
  const longest =
    format === 'jpeg' && !isProgressive
      ? LIMITS.cameraJpegEdge
      : LIMITS.photoEdge;
  if (Math.max(width, height) > longest) {
    throw new Refusal(
      'too_large',
      `“${name}” is ${width} × ${height} pixels. Resize it to ${LIMITS.photoEdge} on its long side.`
    );
  }

  // Optimised coding would hold the whole picture in memory a second time.
  return within(source, LIMITS.photoEdge)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer()
    .catch(refuseAsDamaged);
}

/** A busy picture compresses badly, so it shrinks until it fits. */
async function makeCard(full: Buffer, edge = CARD_EDGE): Promise<Buffer> {
  const card = await within(sharp(full), edge).jpeg({ quality: 70 }).toBuffer();
  return card.length <= LIMITS.cardPhotoBytes
    ? card
    : makeCard(full, Math.floor(edge * 0.8));
}

/** Where a tall picture is cut square, the face is near its top. */
function makeAvatar(full: Buffer): Promise<Buffer> {
  return sharp(full)
    .resize(AVATAR_EDGE, AVATAR_EDGE, { position: 'top' })
    .jpeg()
    .toBuffer();
}

function within(picture: Sharp, edge: number): Sharp {
  return picture.resize(edge, edge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}
