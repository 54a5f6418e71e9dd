import { createHash } from 'node:crypto';
import type { Backend, Photo, RouteInput } from '@repfellow/contract';
import sharp, { type Sharp } from 'sharp';

export function plainPicture(
  width = 300,
  height = 400,
  background = 'teal'
): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Random pixels, which are the worst case for a JPEG's size. */
export function noisyPicture(
  width: number,
  height: number,
  seed: number
): Sharp {
  const pixels = createHash('shake128', { outputLength: width * height * 3 })
    .update(String(seed))
    .digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Sends these bytes as `photo.jpg`, a profile photo unless the fields say otherwise. */
export function sendPhoto(
  api: Backend,
  bytes: Uint8Array,
  fields: Partial<RouteInput<'uploadPhoto'>> = {}
): Promise<Photo> {
  const file = new File([new Uint8Array(bytes)], 'photo.jpg', {
    type: 'image/jpeg',
  });
  const form = { kind: 'profile' as const, ...fields, file };
  return api.uploadPhoto(form);
}
