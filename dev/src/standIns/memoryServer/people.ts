import {
  type buddyRoutes,
  type chatRoutes,
  type discoverRoutes,
  LIMITS,
  type RequestBox,
  type RequestOutcome,
  type requestRoutes,
  type safetyRoutes,
} from '@repfellow/contract';
import { addDays } from 'date-fns';

import { type Answers, byId, found, type Records } from './records';

type People =
  | keyof (typeof discoverRoutes &
      typeof requestRoutes &
      typeof buddyRoutes &
      typeof chatRoutes &
      typeof safetyRoutes)
  | 'openInvite';

/** Finding, asking, messaging, blocking and reporting other members. */
export function peopleAnswers(records: Records): Pick<Answers, People> {
  const {
    members,
    skipped,
    requests,
    chats,
    messages,
    blocks,
    reports,
    restrictions,
  } = records;
  const visibleChats = (): Records['chats'] =>
    chats.filter(({ user }) => !blocks.has(user.id));

  const closing =
    (box: RequestBox, status: RequestOutcome['status']) =>
    ({ id }: { id: string }): RequestOutcome => {
      const { user } = found(requests[box].get(id));
      requests[box].delete(id);
      if (status !== 'accepted') return { id, status };

      chats.push({
        chatId: id,
        user,
        open: true,
        lastMessage: null,
        unreadCount: 0,
        partnerRead: null,
      });
      return { id, status, chatId: id };
    };

  return {
    discover() {
      const known = [
        ...chats,
        ...requests.incoming.values(),
        ...requests.sent.values(),
      ];
      return {
        items: members
          .filter(
            ({ id }) =>
              !skipped.has(id) &&
              !blocks.has(id) &&
              !known.some(({ user }) => user.id === id)
          )
          .sort((a, b) => b.score - a.score),
      };
    },
    getMember: ({ id }) => byId(members, id),
    openInvite: ({ code }) => ({
      userId: found(members[0]).id,
      inviteCode: code,
    }),
    skip: ({ userId }) => skipped.add(userId),
    undoSkip: ({ userId }) => skipped.delete(userId),

    sendRequest({ id, toId, note }) {
      const now = new Date();
      const member = byId(members, toId);
      requests.sent.set(id, {
        id,
        note,
        user: { ...member, sameGym: member.shared.gym },
        createdAt: now.toISOString(),
        expiresAt: addDays(now, LIMITS.requestDays).toISOString(),
      });
      return { id, status: 'pending' };
    },
    listRequests: ({ box }) => ({ items: [...requests[box].values()] }),
    getRequestAllowance: () => ({
      left: LIMITS.requestsPerDay - requests.sent.size,
    }),
    acceptRequest: closing('incoming', 'accepted'),
    declineRequest: closing('incoming', 'declined'),
    withdrawRequest: closing('sent', 'withdrawn'),

    listBuddies: () => ({ items: visibleChats().filter(({ open }) => open) }),
    listPastChats: () => ({
      items: visibleChats().filter(({ open }) => !open),
    }),
    getChat: ({ id }) =>
      found(visibleChats().find(({ chatId }) => chatId === id)),
    removeBuddy({ userId }) {
      found(chats.find(({ user }) => user.id === userId)).open = false;
    },
    listMessages: ({ id, beforeSeq = Infinity }) => ({
      items: messages
        .filter(({ chatId, seq }) => chatId === id && seq < beforeSeq)
        .slice(-LIMITS.messagePage)
        .reverse(),
    }),

    block: ({ userId }) =>
      blocks.set(userId, {
        ...byId(members, userId),
        blockedAt: new Date().toISOString(),
      }),
    unblock: ({ userId }) => blocks.delete(userId),
    listBlocks: () => ({ items: [...blocks.values()] }),
    report: ({ targetId }) => byId(members, targetId),
    listReports: () => ({
      items: reports.filter(({ status }) => status === 'open'),
    }),
    getReport: ({ id }) => byId(reports, id),
    decideReport({ id, verdict }) {
      byId(reports, id).status =
        verdict === 'dismiss' ? 'dismissed' : 'actioned';
    },
    listRestrictions: () => ({ items: [...restrictions.values()] }),
    restoreMember: ({ userId }) => restrictions.delete(userId),
  };
}
