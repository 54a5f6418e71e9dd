import {
  LEVELS,
  type OpenRequest,
  type Page,
  type ParsedInput,
  uuid,
} from '@repfellow/contract';
import { z } from 'zod';

import type { RequestRow, UserRow } from '../../db/entities';
import { queryPrepared } from '../../db/prepared';
import type { MemberContext } from '../../feature';
import { cursorTime, readCursor, toPage } from '../../http/paging';
import { presentPerson } from '../profiles/members';
import { reachableSql } from '../safety/visibility';

/** The first page is enough for the tab's badge, which stops at "99+". */
const PAGE_SIZE = 100;

const ENDS = {
  incoming: { mine: 'r.to_id', other: 'r.from_id' },
  sent: { mine: 'r.from_id', other: 'r.to_id' },
};

const Position = z.tuple([cursorTime, uuid]);

type Row = Pick<RequestRow, 'note' | 'createdAt' | 'expiresAt'> &
  Pick<
    UserRow,
    | 'id'
    | 'displayName'
    | 'mainPhotoId'
    | 'readyTodayUntil'
    | 'levelRank'
    | 'gymId'
  > & { requestId: string };

export async function listRequests(
  { db, clock, member }: MemberContext,
  { box, cursor }: ParsedInput<'listRequests'>
): Promise<Page<OpenRequest>> {
  const now = clock.now();
  const rows = await queryPrepared<Row>(
    db,
    `SELECT r.id AS "requestId", r.note, r.created_at AS "createdAt", r.expires_at AS "expiresAt",
       u.id, u.display_name AS "displayName", u.main_photo_id AS "mainPhotoId",
       u.ready_today_until AS "readyTodayUntil", u.level_rank AS "levelRank", u.gym_id AS "gymId"
     FROM requests r JOIN users u ON u.id = ${ENDS[box].other}
     WHERE ${ENDS[box].mine} = $1 AND r.status = 'pending' AND r.expires_at > $2
       AND (r.expires_at, r.id) < ($3, $4) AND ${reachableSql('u', '$1')}
     ORDER BY r.expires_at DESC, r.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [member.id, now, ...(readCursor(Position, cursor) ?? ['infinity', null])]
  );

  return toPage(
    rows.map((row) => ({
      id: row.requestId,
      user: {
        ...presentPerson(row, now),
        level: LEVELS[row.levelRank ?? -1] ?? null,
        sameGym: row.gymId !== null && row.gymId === member.gymId,
      },
      note: row.note,
      createdAt: row.createdAt.toISOString(),
      expiresAt: row.expiresAt.toISOString(),
    })),
    PAGE_SIZE,
    (last) => [last.expiresAt, last.id]
  );
}
