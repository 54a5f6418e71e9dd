import { type ChatSummary, type Page, uuid } from '@repfellow/contract';
import { z } from 'zod';

import { MessageRow } from '../../db/entities';
import { columnsOf, queryPrepared } from '../../db/prepared';
import type { MemberContext } from '../../feature';
import { cursorTime, readCursor, toPage } from '../../http/paging';
import { contactsOf } from '../safety/visibility';
import { chatNotFound, chatsOfSql } from './access';
import { presentMessage } from './present';

const PAGE_SIZE = 500;
const MOST_UNREAD = 100;

/** With the columns of the last message, which are null in an empty chat. */
interface SummaryRow extends MessageRow {
  key: string;
  partnerId: string;
  open: boolean;
  ready: boolean;
  lastMessageAt: Date;
  unreadCount: number;
  myReadSeq: number;
  partnerReadSeq: number;
  partnerReadAt: Date | null;
}

const Position = z.tuple([z.boolean(), cursorTime, uuid]);

/** In `condition`, $1 is the member and $2 the time; `values` follow from $3. */
function findSummaries(
  ctx: MemberContext,
  condition: string,
  values: unknown[]
): Promise<SummaryRow[]> {
  return queryPrepared<SummaryRow>(
    ctx.db,
    `SELECT ${columnsOf(ctx.db, MessageRow, 'm')}, chat.id AS key, chat.partner_id AS "partnerId",
       chat.open, chat.ready, chat.last_message_at AS "lastMessageAt",
       coalesce(mine.seq, 0) AS "myReadSeq", coalesce(theirs.seq, 0) AS "partnerReadSeq", theirs.read_at AS "partnerReadAt",
       (SELECT count(*)::int FROM (
         SELECT FROM messages WHERE chat_id = chat.id AND sender_id = chat.partner_id AND seq > coalesce(mine.seq, 0)
         ORDER BY seq LIMIT ${MOST_UNREAD}) unread) AS "unreadCount"
     FROM (
       SELECT * FROM (${chatsOfSql('$1')}) visible,
         LATERAL (SELECT open AND coalesce(ready_today_until >= $2, false) AS ready) today
       WHERE ${condition}
       ORDER BY ready DESC, last_message_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}) chat
     LEFT JOIN LATERAL (SELECT * FROM messages WHERE chat_id = chat.id AND seq = chat.last_seq LIMIT 1) m ON true
     LEFT JOIN read_marks mine ON mine.chat_id = chat.id AND mine.user_id = $1
     LEFT JOIN read_marks theirs ON theirs.chat_id = chat.id AND theirs.user_id = chat.partner_id
     ORDER BY chat.ready DESC, chat.last_message_at DESC, chat.id DESC`,
    [ctx.member.id, ctx.clock.now(), ...values]
  );
}

async function presentSummaries(
  ctx: MemberContext,
  rows: SummaryRow[]
): Promise<ChatSummary[]> {
  const personOf = await contactsOf(
    ctx,
    ctx.member.id,
    rows.map((row) => row.partnerId)
  );
  return rows.map((row) => ({
    chatId: row.key,
    user: personOf(row.partnerId),
    open: row.open,
    lastMessage: row.id
      ? presentMessage(row, [
          { userId: ctx.member.id, seq: row.myReadSeq },
          { userId: row.partnerId, seq: row.partnerReadSeq },
        ])
      : null,
    unreadCount: row.unreadCount,
    partnerRead: row.partnerReadAt && {
      seq: row.partnerReadSeq,
      at: row.partnerReadAt.toISOString(),
    },
  }));
}

/** The open chats are the buddy list; the others are read-only. */
export async function listChats(
  ctx: MemberContext,
  { open, cursor }: { open: boolean; cursor?: string }
): Promise<Page<ChatSummary>> {
  const rows = await findSummaries(
    ctx,
    'open = $3 AND coalesce((ready, last_message_at, id) < ($4, $5, $6), true)',
    [open, ...(readCursor(Position, cursor) ?? [null, null, null])]
  );
  const page = toPage(rows, PAGE_SIZE, (last) => [
    last.ready,
    last.lastMessageAt,
    last.key,
  ]);
  return { ...page, items: await presentSummaries(ctx, page.items) };
}

export async function getChat(
  ctx: MemberContext,
  { id }: { id: string }
): Promise<ChatSummary> {
  const rows = await findSummaries(ctx, 'id = $3', [id]);
  const [summary] = await presentSummaries(ctx, rows);
  if (!summary) throw chatNotFound();
  return summary;
}
