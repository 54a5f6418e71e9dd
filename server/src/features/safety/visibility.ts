// Who may see whom is decided in this file alone.
import type { Person } from '@repfellow/contract';

import type { Context } from '../../context';
import { UserRow } from '../../db/entities';
import { pairKey } from '../../db/pair';
import { columnsOf, queryPrepared } from '../../db/prepared';
import {
  formerMember,
  memberNotFound,
  presentPerson,
} from '../profiles/members';

/** SQL expressions, usually parameters, for the one who is looking. */
export interface ViewerSql {
  id: string;
  gender: string;
  findableBy: string;
}

/** SQL: the ids that a block, in either direction, keeps from the viewer. */
export function blockedIdsSql(viewerId: string): string {
  return `SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;
}

/** SQL: the `users` row is neither gone nor behind a block. */
export function reachableSql(user: string, viewerId: string): string {
  return `(${user}.status IN ('active', 'hidden') AND ${user}.id NOT IN (${blockedIdsSql(viewerId)}))`;
}

/** SQL: the `users` row is a finished profile that can meet new people. */
export function listedSql(user: string): string {
  return `(${user}.status = 'active' AND ${user}.metro_id IS NOT NULL AND ${user}.main_photo_id IS NOT NULL)`;
}

/** SQL: "Who can find me" lets the viewer find this stranger. It works both ways. */
export function findableSql(
  user: string,
  viewer: Omit<ViewerSql, 'id'>
): string {
  return `(${user}.findable_by <> 'nobody' AND (
    (${user}.findable_by = 'everyone' AND ${viewer.findableBy} <> 'same_gender')
    OR coalesce(${user}.gender = ${viewer.gender}, false)))`;
}

/** A member whom the viewer may see, and what stands between the two. */
export interface Sighting {
  member: UserRow;
  /** Set while they are buddies. */
  chatId: string | null;
  /** An open request, in either direction. */
  request: { id: string; fromId: string } | null;
}

// The three queries below share these pieces, and the parameters of `looking`.
const MEMBER_WITH_TIES = `users u
  LEFT JOIN buddies b ON b.first_id = least($1::uuid, $2::uuid) AND b.second_id = greatest($1, $2)
  LEFT JOIN requests r ON r.pair = $3 AND r.status = 'pending' AND r.expires_at > $4`;

const IN_SIGHT = `(${reachableSql('u', '$1')} AND (
  u.id = $1 OR b.chat_id IS NOT NULL OR r.id IS NOT NULL
  OR (${listedSql('u')} AND ($5 OR ${findableSql('u', { gender: '$6', findableBy: '$7::text' })}))))`;

const EVER_BUDDIES = `EXISTS (SELECT FROM chats WHERE first_id = least($1, $2) AND second_id = greatest($1, $2))`;

/** `invited` says that the viewer holds this member's invite code. */
function looking(
  ctx: Context,
  viewer: UserRow,
  memberId: string,
  invited: boolean
): unknown[] {
  return [
    viewer.id,
    memberId,
    pairKey(viewer.id, memberId),
    ctx.clock.now(),
    invited,
    viewer.gender,
    viewer.findableBy,
  ];
}

export async function sight(
  ctx: Context,
  viewer: UserRow,
  memberId: string,
  { invited = false } = {}
): Promise<Sighting> {
  const [row] = await queryPrepared<UserRow & Omit<Sighting, 'member'>>(
    ctx.db,
    `SELECT ${columnsOf(ctx.db, UserRow, 'u')}, b.chat_id AS "chatId",
       CASE WHEN r.id IS NOT NULL THEN json_build_object('id', r.id, 'fromId', r.from_id) END AS request
     FROM ${MEMBER_WITH_TIES} WHERE u.id = $2 AND ${IN_SIGHT}`,
    looking(ctx, viewer, memberId, invited)
  );
  if (!row) throw memberNotFound();

  const { chatId, request, ...member } = row;
  return { member, chatId, request };
}

/** Those in sight, those whom `contactsOf` names, and for a moderator those under review. */
export async function maySeePhotosOf(
  ctx: Context,
  viewer: UserRow,
  ownerId: string,
  { invited = false } = {}
): Promise<boolean> {
  const rows = await queryPrepared(
    ctx.db,
    `SELECT FROM ${MEMBER_WITH_TIES} WHERE u.id = $2 AND (
       ${IN_SIGHT}
       OR (${EVER_BUDDIES} AND ${reachableSql('u', '$1')})
       OR ($8 AND (u.status IN ('hidden', 'suspended')
         OR EXISTS (SELECT FROM reports WHERE target_id = $2 AND status = 'open'))))`,
    [...looking(ctx, viewer, ownerId, invited), viewer.role === 'moderator']
  );
  return rows.length > 0;
}

/**
 * Refuses unless the viewer can block or report this member: someone in sight,
 * or a past contact, whatever has become of them. Having reported them counts,
 * since a report may hide a profile just before the offer to block.
 */
export async function requireEncounter(
  ctx: Context,
  viewer: UserRow,
  memberId: string,
  { invited = false } = {}
): Promise<{ visibleName: string | null }> {
  const reported = `EXISTS (SELECT FROM reports WHERE reporter_id = $1 AND target_id = $2)`;
  const [row] = await queryPrepared<{ visibleName: string | null }>(
    ctx.db,
    `SELECT CASE WHEN ${IN_SIGHT} OR ((${EVER_BUDDIES} OR ${reported}) AND ${reachableSql('u', '$1')})
       THEN u.display_name END AS "visibleName"
     FROM ${MEMBER_WITH_TIES} WHERE u.id = $2 AND (
       ${IN_SIGHT} OR ${EVER_BUDDIES} OR ${reported}
       OR EXISTS (SELECT FROM requests WHERE (from_id, to_id) IN (($1, $2), ($2, $1)))
       OR EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2))`,
    looking(ctx, viewer, memberId, invited)
  );
  if (!row) throw memberNotFound();
  return row;
}

/**
 * Names the people in the viewer's own chats, sessions and history, in one
 * query. Anyone who is gone or behind a block is a "Former member".
 */
export async function contactsOf(
  ctx: Context,
  viewerId: string,
  ids: string[]
): Promise<(id: string) => Person> {
  const now = ctx.clock.now();
  const rows = await queryPrepared<UserRow>(
    ctx.db,
    `SELECT u.id, u.display_name AS "displayName", u.main_photo_id AS "mainPhotoId", u.ready_today_until AS "readyTodayUntil"
     FROM users u WHERE u.id = ANY($2) AND ${reachableSql('u', '$1')}`,
    [viewerId, [...new Set(ids)]]
  );
  const people = new Map(rows.map((row) => [row.id, presentPerson(row, now)]));
  return (id) => people.get(id) ?? formerMember(id);
}
