import { isRefusal } from '@repfellow/contract';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { services } from '../services';
import { showToast } from '../services/toasts';
import { accountStore } from './accountStore';
import { isChatOpen } from './chatFocus';
import { useConnection } from './connection';
import { rememberMessage } from './messages';
import { rememberSession } from './sessions';

const RETRY_MS = { first: 1000, longest: 30_000 };

interface Waiting {
  id: string;
  /** Why the server said no. The entry then stays, unsent, until the member discards it. */
  refusal?: string;
}

export interface QueuedMessage extends Waiting {
  kind: 'message';
  chatId: string;
  text: string;
}

/** Its id is the session's. */
interface QueuedDone extends Waiting {
  kind: 'done';
}

type Queued = QueuedMessage | QueuedDone;

const useQueue = accountStore('sendQueue', { entries: [] as Queued[] });

function editQueue(edit: (entries: Queued[]) => Queued[]): void {
  useQueue.setState(({ entries }) => ({ entries: edit(entries) }));
}

function enqueue(entry: Queued): void {
  editQueue((entries) => [
    ...entries.filter(({ id }) => id !== entry.id),
    entry,
  ]);
}

export function queueMessage(chatId: string, text: string): void {
  enqueue({ kind: 'message', id: randomUUID(), chatId, text });
}

export function queueDone(sessionId: string): void {
  enqueue({ kind: 'done', id: sessionId });
}

export function discardQueued(id: string): void {
  editQueue((entries) => entries.filter((entry) => entry.id !== id));
}

export function queuedCount(): number {
  return useQueue.getState().entries.length;
}

export function useQueuedDone(sessionId: string): Waiting | undefined {
  return useQueue(({ entries }) => entries.find(({ id }) => id === sessionId));
}

/** Those of one chat, or of all, oldest first. */
export function useQueuedMessages(chatId?: string): QueuedMessage[] {
  return useQueue(
    useShallow(({ entries }) =>
      entries
        .filter((entry) => entry.kind === 'message')
        .filter((entry) => !chatId || entry.chatId === chatId)
    )
  );
}

/** Resolves to a function that shows the server's answer. */
async function deliver(entry: Queued): Promise<() => void> {
  const { api, chat } = services();
  if (entry.kind === 'done') {
    const session = await api.markDone({ id: entry.id });
    return () => rememberSession(session);
  }
  const { id, chatId, text } = entry;
  const message = await chat.sendMessage({ id, chatId, text });
  return () => rememberMessage(message);
}

function keepRefused(refused: Queued, refusal: string): void {
  editQueue((entries) =>
    entries.map((entry) =>
      entry.id === refused.id ? { ...entry, refusal } : entry
    )
  );
  if (refused.kind === 'message' && isChatOpen(refused.chatId)) return;
  showToast({
    tone: 'problem',
    title:
      refused.kind === 'done' ? 'Done wasn’t saved' : 'A message wasn’t sent',
    text: refusal,
  });
}

/** Sends the signed-in member's queue, one entry at a time so that the order holds. */
export function runSendQueue(): () => void {
  let signedIn = true;
  let sending = false;
  let backoffMs = RETRY_MS.first;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function settleFailure(entry: Queued, error: unknown): void {
    const refusal = isRefusal(error) ? error.body : undefined;
    if (refusal && !['rate_limited', 'unauthenticated'].includes(refusal.code))
      return keepRefused(entry, refusal.message);

    retry = setTimeout(sendNext, refusal?.retryAfterMs ?? backoffMs);
    backoffMs = Math.min(backoffMs * 2, RETRY_MS.longest);
  }

  async function sendNext(): Promise<void> {
    const entry = useQueue.getState().entries.find(({ refusal }) => !refusal);
    if (!entry || sending) return;

    clearTimeout(retry);
    sending = true;
    const settle = await deliver(entry).then(
      (showAnswer) => () => {
        backoffMs = RETRY_MS.first;
        showAnswer();
        discardQueued(entry.id);
      },
      (error: unknown) => () => settleFailure(entry, error)
    );
    sending = false;
    // A late answer must not reach the next account's queue or cache.
    if (signedIn) settle();
  }

  // Settling an entry changes the queue, which sends the next.
  const stops = [
    useQueue.subscribe(sendNext),
    useConnection.subscribe(sendNext),
  ];
  void sendNext();

  return () => {
    signedIn = false;
    clearTimeout(retry);
    stops.forEach((stop) => stop());
  };
}
