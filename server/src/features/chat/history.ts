import {
  LIMITS,
  type Message,
  type Page,
  type ParsedInput,
} from '@repfellow/contract';
import { LessThan } from 'typeorm';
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
  const before = readCursor(z.int32(), cursor) ?? beforeSeq;
  await requireSeat(ctx, { chatId, userId: ctx.member.id });

  const [rows, marks] = await Promise.all([
    ctx.db.find(MessageRow, {
      where: { chatId, ...(before !== undefined && { seq: LessThan(before) }) },
      order: { seq: 'DESC' },
      take: LIMITS.messagePage + 1,
    }),
    ctx.db.findBy(ReadMarkRow, { chatId }),
  ]);
  return toPage(
    rows.map((row) => presentMessage(row, marks)),
    LIMITS.messagePage,
    (last) => last.seq
  );
}
