import type { Photo, PhotoSize } from '@repfellow/contract';

import type { Context } from '../../context';
import { PhotoRow } from '../../db/entities';

export function photoUrl(photoId: string, size: PhotoSize): string {
  return `/photos/${photoId}/${size}`;
}

export function presentPhoto({ id, kind }: PhotoRow): Photo {
  return {
    id,
    kind,
    url: photoUrl(id, 'full'),
    cardUrl: photoUrl(id, 'card'),
    avatarUrl: photoUrl(id, 'avatar'),
  };
}

/** Profile photos first, each kind in the member's order. */
export async function photosOf(ctx: Context, userId: string): Promise<Photo[]> {
  const rows = await ctx.db.find(PhotoRow, {
    where: { userId },
    order: { kind: 'DESC', position: 'ASC' },
  });
  return rows.map(presentPhoto);
}
