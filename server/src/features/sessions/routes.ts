import type { Session } from '@repfellow/contract';

import { type Action, transact } from '../../context';
import type { SessionRow } from '../../db/entities';
import type { Feature, MemberContext } from '../../feature';
import { getAgenda } from './agenda';
import { answerSession } from './answer';
import { calendarFile } from './calendar';
import { callOffSession } from './cancel';
import { completeOverdue, markDone } from './done';
import { findOwnSession } from './find';
import { getPlanHints } from './hints';
import { pageOfSessions } from './lists';
import { moveSession } from './move';
import { sessionPresenter } from './present';
import { proposeSession } from './propose';
import { setReminder } from './reminders';

export const sessions: Feature = {
  routes: {
    getPlanHints,
    getAgenda,
    listSessions: pageOfSessions,
    getSession,
    getCalendarFile: async (ctx, input) =>
      calendarFile(await getSession(ctx, input), ctx.clock.now()),
    proposeSession: acting(proposeSession),
    confirmSession: acting((tx, memberId, input) =>
      answerSession(tx, memberId, { ...input, type: 'confirm' })
    ),
    declineSession: acting((tx, memberId, input) =>
      answerSession(tx, memberId, { ...input, type: 'decline' })
    ),
    moveSession: acting(moveSession),
    cancelSession: acting(callOffSession),
    markDone: acting(markDone),
    setReminder: acting(setReminder),
  },
  jobs: [
    {
      name: 'complete-sessions',
      everyMs: 1000,
      run: (ctx) => completeOverdue(ctx),
    },
  ],
};

async function getSession(
  ctx: MemberContext,
  { id }: { id: string }
): Promise<Session> {
  return show(ctx, await findOwnSession(ctx, ctx.member.id, { id }));
}

/** Runs an action in one transaction, and answers with the session that it leaves. */
function acting<Input>(
  action: (tx: Action, memberId: string, input: Input) => Promise<SessionRow>
): (ctx: MemberContext, input: Input) => Promise<Session> {
  return async (ctx, input) =>
    show(ctx, await transact(ctx, (tx) => action(tx, ctx.member.id, input)));
}

async function show(ctx: MemberContext, row: SessionRow): Promise<Session> {
  const present = await sessionPresenter(ctx, ctx.member.id, [row]);
  return present(row);
}
