import type {
  ChatSummary,
  Message,
  Page,
  ServerPayload,
} from '@repfellow/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';

import { services } from '../services';
import { queryClient, refreshLists, usePagedQuery } from './queries';

const CURRENT = ['buddies', 'current'] as const;
/** Events this close together share one refresh. */
const BURST_MS = 200;

let refresh: ReturnType<typeof setTimeout> | undefined;

export const chatIdOf = ({ chatId }: ChatSummary): string => chatId;

export function useBuddies(): UseInfiniteQueryResult<ChatSummary[]> {
  return usePagedQuery({
    queryKey: CURRENT,
    fetchPage: (cursor) => services().api.listBuddies({ cursor }),
    keyOf: chatIdOf,
    saved: true,
  });
}

export function usePastChats(): UseInfiniteQueryResult<ChatSummary[]> {
  return usePagedQuery({
    queryKey: ['buddies', 'past'],
    fetchPage: (cursor) => services().api.listPastChats({ cursor }),
    keyOf: chatIdOf,
    saved: true,
  });
}

/** From the lists where they hold it, so that a chat's head is there at once, and offline. */
export function useChatSummary(chatId: string): ChatSummary | undefined {
  const listed = [
    ...(useBuddies().data ?? []),
    ...(usePastChats().data ?? []),
  ].find((chat) => chat.chatId === chatId);
  const fetched = useQuery({
    queryKey: ['buddies', 'one', chatId],
    queryFn: () => services().api.getChat({ id: chatId }),
    enabled: !listed,
  });
  return listed ?? (fetched.error ? undefined : fetched.data);
}

export function useUnreadCount(): number {
  const chats = useBuddies().data ?? [];
  return chats.reduce((sum, chat) => sum + chat.unreadCount, 0);
}

export function previewMessage(message: Message): void {
  reviseBuddy(message.chatId, (chat) => {
    const step = message.seq - (chat.lastMessage?.seq ?? 0);
    if (step !== 1) return step < 1 ? chat : undefined;
    const theirs = message.senderId === chat.user.id;
    return {
      ...chat,
      lastMessage: message,
      unreadCount: chat.unreadCount + Number(theirs),
    };
  });
}

export function noteRead({
  chatId,
  userId,
  seq,
  at,
}: ServerPayload<'read'>): void {
  reviseBuddy(chatId, (chat) => {
    if (userId !== chat.user.id)
      return seq === chat.lastMessage?.seq
        ? { ...chat, unreadCount: 0 }
        : undefined;
    return seq > (chat.partnerRead?.seq ?? 0)
      ? { ...chat, partnerRead: { seq, at } }
      : chat;
  });
}

/** Applies an event to the list with no call. Where `revise` can't tell the result, the server is asked. */
function reviseBuddy(
  chatId: string,
  revise: (chat: ChatSummary) => ChatSummary | undefined
): void {
  const list =
    queryClient.getQueryData<InfiniteData<Page<ChatSummary>>>(CURRENT);
  const [first, ...later] = list?.pages ?? [];
  const before = first?.items.find((chat) => chat.chatId === chatId);
  const after = before && revise(before);

  if (first && before && after) {
    const items =
      after.lastMessage === before.lastMessage
        ? first.items.map((chat) => (chat === before ? after : chat))
        : [after, ...first.items.filter((chat) => chat !== before)].sort(
            (a, b) => Number(b.user.readyToday) - Number(a.user.readyToday)
          );
    queryClient.setQueryData(CURRENT, {
      ...list,
      pages: [{ ...first, items }, ...later],
    });
  }
  // An answer that is on its way may be older than this event.
  if (!after || queryClient.isFetching({ queryKey: CURRENT })) {
    clearTimeout(refresh);
    refresh = setTimeout(() => refreshLists('buddies'), BURST_MS);
  }
}
