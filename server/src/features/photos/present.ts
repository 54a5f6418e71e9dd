import type { Photo, PhotoSize } from '@repfellow/contract';

import type { Context } from '../../context';
import type { PhotoRow } from '../../db/entities';
import { queryPrepared } from '../../db/prepared';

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
  const rows = await queryPrepared<PhotoRow>(
    ctx.db,
    'SELECT id, kind FROM photos WHERE user_id = $1 ORDER BY kind DESC, position',
    [userId]
  );
  return rows.map(presentPhoto);
}
