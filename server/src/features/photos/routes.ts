import type { ParsedInput } from '@repfellow/contract';

import { PhotoRow } from '../../db/entities';
import type { Feature, MemberContext } from '../../feature';
import { holdsInviteCode } from '../discover/invites';
import { maySeePhotosOf } from '../safety/visibility';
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
  { id, size, inviteCode }: ParsedInput<'getPhotoFile'>
): Promise<Uint8Array> {
  const photo = await ctx.db.findOneBy(PhotoRow, { id });
  if (!photo) throw photoNotFound();

  const { member: viewer } = ctx;
  const invited = await holdsInviteCode(
    ctx,
    viewer.id,
    photo.userId,
    inviteCode
  );
  if (!(await maySeePhotosOf(ctx, viewer, photo.userId, { invited })))
    throw photoNotFound();

  const file = await ctx.photoStore.get(fileKey(id, size));
  if (!file) throw photoNotFound();
  return file;
}
