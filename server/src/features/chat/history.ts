import {
  LIMITS,
  type Message,
  type Page,
  type ParsedInput,
} from '@repfellow/contract';
import { Between } from 'typeorm';
import { z } from 'zod';

import { MessageRow, ReadMarkRow } from '../../db/entities';
import type { MemberContext } from '../../feature';
import { readCursor, toPage } from '../../http/paging';
import { requireSeat } from './access';
import { presentMessage } from './present';

export async function readHistory(
  ctx: MemberContext,
  { id: chatId, cursor, beforeSeq }: ParsedInput<'listMessages'>
): Promise<Page<Message>> {
  const before =
    readCursor(z.int().positive(), cursor) ?? beforeSeq ?? Infinity;
  const seat = await requireSeat(ctx, { chatId, userId: ctx.member.id });
  const newest = Math.min(seat.lastSeq, before - 1);

  // With no gaps in `seq`, a page is a range, which no plan can make slow.
  const [rows, marks] = await Promise.all([
    ctx.db.find(MessageRow, {
      where: { chatId, seq: Between(newest - LIMITS.messagePage, newest) },
      order: { seq: 'DESC' },
    }),
    ctx.db.findBy(ReadMarkRow, { chatId }),
  ]);
  return toPage(
    rows.map((row) => presentMessage(row, marks)),
    LIMITS.messagePage,
    (last) => last.seq
  );
}
