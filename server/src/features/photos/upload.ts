import { randomUUID } from 'node:crypto';
import { LIMITS, type ParsedInput, Refusal } from '@repfellow/contract';

import type { Action } from '../../context';
import { PhotoRow } from '../../db/entities';
import { idTaken, insertNew } from '../../db/insertNew';
import type { MemberContext } from '../../feature';
import { editOwnProfile } from '../profiles/edit';
import { discardPhotos, photoNotFound, settleMainPhoto } from './album';
import { storeFiles } from './files';
import { makeRenditions, type UploadedFile } from './renditions';

type Upload = ParsedInput<'uploadPhoto'> & { file: UploadedFile };

export async function uploadPhoto(
  ctx: MemberContext,
  upload: Upload
): Promise<PhotoRow> {
  const { id = randomUUID(), kind, file } = upload;
  // The slow part comes before the transaction, which holds a connection and a lock.
  const renditions = await makeRenditions(file);

  return editOwnProfile(ctx, async (tx, member) => {
    const album = await tx.db.findBy(PhotoRow, { userId: member.id });
    const repeated = album.find((photo) => photo.id === id);
    if (repeated) return repeated;

    const position = await makeRoom(tx, album, upload);
    const photo = { id, userId: member.id, kind, position, createdAt: tx.now };
    // The row claims the id first, so nobody's files can be written over.
    if (!(await insertNew(tx.db, PhotoRow, photo))) throw idTaken();
    await settleMainPhoto(tx, member);
    await storeFiles(tx, id, renditions);
    return photo;
  });
}

/** Gives the new photo's position: that of the one it replaces, or the last. */
async function makeRoom(
  tx: Action,
  album: PhotoRow[],
  { kind, replaces }: Upload
): Promise<number> {
  if (replaces) {
    const old = album.find(
      (photo) => photo.id === replaces && photo.kind === kind
    );
    if (!old) throw photoNotFound();
    await discardPhotos(tx, [old]);
    return old.position;
  }

  if (album.length >= LIMITS.photos) {
    throw new Refusal(
      'limit_reached',
      `You can have ${LIMITS.photos} photos. Delete or replace one first.`
    );
  }
  return Math.max(-1, ...album.map((photo) => photo.position)) + 1;
}
