import { PHOTO_SIZES, type PhotoSize } from '@repfellow/contract';

import type { Context } from '../../context';
import type { Renditions } from './renditions';

export function fileKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

/** Stores every size, or none. */
export async function storeFiles(
  ctx: Context,
  photoId: string,
  renditions: Renditions
): Promise<void> {
  try {
    for (const size of PHOTO_SIZES)
      await ctx.photoStore.put(fileKey(photoId, size), renditions[size]);
  } catch (error) {
    await removeFiles(ctx, photoId);
    throw error;
  }
}

export async function removeFiles(
  ctx: Context,
  photoId: string
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map((size) => ctx.photoStore.remove(fileKey(photoId, size)))
  );
}
