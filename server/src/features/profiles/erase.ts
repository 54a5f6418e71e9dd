import type { Action } from '../../context';
import { PhotoRow, UserRow } from '../../db/entities';
import { discardPhotos } from '../photos/album';

/** Erases what a member told us about themselves, and their photos. The caller holds their lock. */
export async function eraseProfile(tx: Action, userId: string): Promise<void> {
  await discardPhotos(tx, await tx.db.findBy(PhotoRow, { userId }));
  await tx.db.update(
    UserRow,
    { id: userId },
    {
      displayName: '',
      birthYear: null,
      bio: '',
      cityId: null,
      metroId: null,
      timeZone: 'UTC',
      gymId: null,
      goalMask: 0,
      levelRank: null,
      styleMask: 0,
      slotMask: 0,
      findableBy: 'nobody',
      gender: null,
      genderChangedAt: null,
      readyTodayUntil: null,
      readyAnnouncedUntil: null,
      mainPhotoId: null,
    }
  );
}
