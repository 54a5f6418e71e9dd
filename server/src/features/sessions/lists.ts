import {
  type Page,
  type ParsedInput,
  type Session,
  SESSION_STATES,
  type SessionState,
  uuid,
} from '@repfellow/contract';
import { z } from 'zod';

import { SessionRow } from '../../db/entities';
import { columnsOf, queryPrepared } from '../../db/prepared';
import type { MemberContext } from '../../feature';
import { readCursor, toPage } from '../../http/paging';
import { earliestStartRunningAt, END_SQL, nearestSql } from './find';
import { sessionPresenter } from './present';

const PAGE_SIZE = 20;

// $1 is the member and $2 the time of the first page, which all its later pages
// keep. $3 and $4 are the last row's distance from that time, and its id.
const NOW = '$2::timestamptz';
const REACHED = `$3::float8 * interval '1 millisecond'`;
const UPCOMING = `(status = 'proposed' AND start_at > ${NOW} OR status = 'confirmed' AND ${END_SQL} > ${NOW})`;

function aheadSql(statuses: readonly SessionState[], where: string): string {
  return nearestSql({
    statuses,
    where: `${where} AND start_at >= ${NOW} + ${REACHED} AND (start_at > ${NOW} + ${REACHED} OR id > $4)`,
    order: 'ASC',
    limit: PAGE_SIZE + 1,
  });
}

const BEHIND = nearestSql({
  statuses: SESSION_STATES,
  where: `NOT ${UPCOMING} AND start_at <= least(${NOW}, ${NOW} - ${REACHED}) AND (start_at < ${NOW} - ${REACHED} OR id > $4)`,
  order: 'DESC',
  limit: PAGE_SIZE + 1,
});

const LISTS = {
  upcoming: {
    rows: aheadSql(['proposed', 'confirmed'], UPCOMING),
    distance: `start_at - ${NOW}`,
  },
  // A session that was called off is past even though its date lies ahead.
  past: {
    rows: `${BEHIND} UNION ALL ${aheadSql(['declined', 'cancelled', 'completed'], `start_at > ${NOW}`)}`,
    distance: `greatest(start_at - ${NOW}, ${NOW} - start_at)`,
  },
};

const milliseconds = z.int().min(-1e13).max(1e13);
const Position = z.tuple([milliseconds, milliseconds, uuid]);

export async function pageOfSessions(
  ctx: MemberContext,
  { when, cursor }: ParsedInput<'listSessions'>
): Promise<Page<Session>> {
  const clock = ctx.clock.now();
  const [now, reached, lastId] = readCursor(Position, cursor) ?? [
    +clock,
    +earliestStartRunningAt(clock) - +clock,
    null,
  ];
  const list = LISTS[when];
  const rows = await queryPrepared<SessionRow & { distance: number }>(
    ctx.db,
    `SELECT ${columnsOf(ctx.db, SessionRow, 's')}, (extract(epoch FROM ${list.distance}) * 1000)::float8 AS distance
     FROM (${list.rows}) s ORDER BY ${list.distance}, id LIMIT ${PAGE_SIZE + 1}`,
    [ctx.member.id, new Date(now), reached, lastId]
  );

  const page = toPage(rows, PAGE_SIZE, (last) => [now, last.distance, last.id]);
  const present = await sessionPresenter(ctx, ctx.member.id, page.items);
  return { ...page, items: page.items.map(present) };
}
