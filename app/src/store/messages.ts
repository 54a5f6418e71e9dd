import { type ChatSummary, LIMITS, type Message } from '@repfellow/contract';
import {
  type FetchQueryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { services } from '../services';
import { mergeThreads, unbrokenRun } from '../utils/thread';
import { noteRead, previewMessage } from './buddies';
import { type ListKey, queryClient } from './queries';

/** Past this, what the phone held is let go, and loads again by scrolling. */
const MOST_CATCH_UP_PAGES = 10;

const threadKey = (chatId: string): ListKey => ['chats', 'thread', chatId];

function knownThread(chatId: string): Message[] {
  return queryClient.getQueryData(threadKey(chatId)) ?? [];
}

async function fetchBefore(
  chatId: string,
  oldest?: Message
): Promise<Message[]> {
  const { api } = services();
  return (await api.listMessages({ id: chatId, beforeSeq: oldest?.seq })).items;
}

/** Fetches the newest page, then all that is missing between it and what the phone holds. */
async function catchUp(chatId: string): Promise<Message[]> {
  const fetched = await fetchBefore(chatId);
  for (let pages = 1; ; pages++) {
    const thread = mergeThreads(knownThread(chatId), fetched);
    const run = unbrokenRun(thread);
    if (run.length === thread.length || pages === MOST_CATCH_UP_PAGES)
      return run;
    fetched.push(...(await fetchBefore(chatId, run.at(-1))));
  }
}

function threadQuery(chatId: string): FetchQueryOptions<Message[]> {
  return {
    queryKey: threadKey(chatId),
    queryFn: () => catchUp(chatId),
    // Each new message shifts the rest, so comparing by position would copy them all.
    structuralSharing: false,
    meta: { saved: true, keep: LIMITS.messagePage },
  };
}

/** A chat's messages, newest first. */
export function useThread(chatId: string): UseQueryResult<Message[]> {
  return useQuery({ ...threadQuery(chatId), refetchOnMount: 'always' });
}

/** Puts a chat on the phone before it is opened, for when there is no network. */
export function preloadThread({ chatId, lastMessage }: ChatSummary): void {
  if ((lastMessage?.seq ?? 0) > (knownThread(chatId)[0]?.seq ?? 0))
    void queryClient.prefetchQuery({ ...threadQuery(chatId), staleTime: 0 });
}

export async function loadEarlier(chatId: string): Promise<void> {
  addToThread(chatId, await fetchBefore(chatId, knownThread(chatId).at(-1)));
}

export function rememberMessage(message: Message): void {
  addToThread(message.chatId, [message]);
  previewMessage(message);
}

function addToThread(chatId: string, arrived: Message[]): void {
  const queryKey = threadKey(chatId);
  if (!queryClient.getQueryState(queryKey)) return;

  const thread = mergeThreads(knownThread(chatId), arrived);
  queryClient.setQueryData(queryKey, thread);
  // Events can be lost or overtaken. A catch-up under way will see the gap itself.
  if (unbrokenRun(thread).length < thread.length)
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

export function followMessages(): () => void {
  const { chat } = services();
  const stops = [
    chat.on('message', rememberMessage),
    chat.on('read', noteRead),
  ];
  return () => stops.forEach((stop) => stop());
}
