import type { ParsedInput } from '@repfellow/contract';

import { PhotoRow } from '../../db/entities';
import type { Feature, MemberContext } from '../../feature';
import { sight } from '../safety/visibility';
import { deletePhoto, orderPhotos, photoNotFound } from './album';
import { fileKey } from './files';
import { presentPhoto } from './present';
import { uploadPhoto } from './upload';

export const photos: Feature = {
  routes: {
    uploadPhoto: async (ctx, upload) =>
      presentPhoto(await uploadPhoto(ctx, upload)),
    getPhotoFile,
    orderPhotos,
    deletePhoto,
  },
};

async function getPhotoFile(
  ctx: MemberContext,
  { id, size }: ParsedInput<'getPhotoFile'>
): Promise<Uint8Array> {
  const photo = await ctx.db.findOneBy(PhotoRow, { id });
  if (!photo) throw photoNotFound();

  await sight(ctx, ctx.member, photo.userId);
  const file = await ctx.photoStore.get(fileKey(id, size));
  if (!file) throw photoNotFound();
  return file;
}
