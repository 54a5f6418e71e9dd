import type { ChatChannel } from '@repfellow/app/src/services/chat';
import { Unreachable } from '@repfellow/app/src/utils/failures';
import {
  CLIENT_EVENTS,
  type Message,
  parseInput,
  type ServerEvent,
  type ServerPayload,
} from '@repfellow/contract';
import mitt from 'mitt';

export interface ChatEmitter extends ChatChannel {
  /** What the "server" has stored, oldest first. */
  messages: Message[];
  signals: { event: 'typing' | 'read'; payload: unknown }[];
  emit<Event extends ServerEvent>(
    event: Event,
    payload: ServerPayload<Event>
  ): void;
  setReachable(reachable: boolean): void;
}

/** The socket as an in-process emitter, with the same event names. */
export function chatEmitter(
  senderId: () => string,
  messages: Message[] = []
): ChatEmitter {
  const events = mitt<Record<string, unknown>>();
  const signals: ChatEmitter['signals'] = [];
  const line = { wanted: false, reachable: true };
  const connected = (): boolean => line.wanted && line.reachable;

  function change(update: Partial<typeof line>): void {
    const before = connected();
    Object.assign(line, update);
    if (connected() !== before) events.emit('connection', connected());
  }

  function listen(
    event: string,
    handler: (payload: never) => void
  ): () => void {
    events.on(event, handler as (payload: unknown) => void);
    return () => events.off(event, handler as (payload: unknown) => void);
  }

  return {
    messages,
    signals,
    emit: events.emit,
    setReachable: (reachable) => change({ reachable }),
    open: () => change({ wanted: true }),
    close: () => change({ wanted: false }),
    on: listen,
    onConnection: (handler) => listen('connection', handler),
    signal: (event, payload) => void signals.push({ event, payload }),
    async sendMessage(input) {
      if (!connected()) throw new Unreachable('The socket is closed.');
      const draft = parseInput(CLIENT_EVENTS.message, input);
      const stored = messages.find(({ id }) => id === draft.id);
      if (stored) return stored;

      const seq =
        messages.filter(({ chatId }) => chatId === draft.chatId).length + 1;
      const message: Message = {
        ...draft,
        seq,
        senderId: senderId(),
        type: 'text',
        sentAt: new Date().toISOString(),
        readBy: [senderId()],
      };
      messages.push(message);
      events.emit('message', message);
      return message;
    },
  };
}
