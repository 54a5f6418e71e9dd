import { type ParsedInput, type PhotoKind, Refusal } from '@repfellow/contract';

import type { Action } from '../../context';
import { PhotoRow, type UserRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { editOwnProfile, updateMember } from '../profiles/edit';
import { removeFiles } from './files';

/** The one answer for a photo that doesn't exist and one that may not be seen. */
export function photoNotFound(): Refusal {
  return new Refusal('not_found', 'This photo isn’t available.');
}

export function orderPhotos(
  ctx: MemberContext,
  { kind, ids }: ParsedInput<'orderPhotos'>
): Promise<void> {
  return editOwnProfile(ctx, async (tx, member) => {
    const photos = await photosOfKind(tx, member, kind);
    if (
      ids.length !== photos.length ||
      photos.some(({ id }) => !ids.includes(id))
    ) {
      throw new Refusal(
        'invalid_state',
        'Your photos have changed. Please order them again.'
      );
    }

    for (const [position, id] of ids.entries())
      await tx.db.update(PhotoRow, { id }, { position });
    await settleMainPhoto(tx, member);
  });
}

export function deletePhoto(
  ctx: MemberContext,
  { id }: ParsedInput<'deletePhoto'>
): Promise<void> {
  return editOwnProfile(ctx, async (tx, member) => {
    const photo = await tx.db.findOneBy(PhotoRow, { id, userId: member.id });
    if (!photo) throw photoNotFound();

    const profilePhotos = await photosOfKind(tx, member, 'profile');
    if (photo.kind === 'profile' && profilePhotos.length === 1) {
      throw new Refusal(
        'invalid_state',
        'Your profile needs a photo. You can replace this one, but not delete it.'
      );
    }

    await discardPhotos(tx, [photo]);
    await settleMainPhoto(tx, member);
  });
}

export async function discardPhotos(
  tx: Action,
  photos: PhotoRow[]
): Promise<void> {
  for (const { id } of photos) {
    await tx.db.delete(PhotoRow, { id });
    tx.afterCommit(() => removeFiles(tx, id));
  }
}

/** Lists read the main photo from the member's row, to spare them a join. */
export async function settleMainPhoto(
  tx: Action,
  member: UserRow
): Promise<void> {
  const [main] = await photosOfKind(tx, member, 'profile');
  await updateMember(tx, member, { mainPhotoId: main?.id ?? null });
}

function photosOfKind(
  tx: Action,
  member: UserRow,
  kind: PhotoKind
): Promise<PhotoRow[]> {
  return tx.db.find(PhotoRow, {
    where: { userId: member.id, kind },
    order: { position: 'ASC' },
  });
}
