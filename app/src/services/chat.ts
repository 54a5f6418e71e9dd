import type {
  ClientPayload,
  Message,
  ServerEvent,
  ServerPayload,
} from '@repfellow/contract';

/** The live connection: chat, session cards, notices and out-of-date lists. */
export interface ChatChannel {
  /** Connects now unless connected, and from then on reconnects by itself. */
  open(): void;
  close(): void;
  onConnection(handler: (connected: boolean) => void): () => void;
  on<Event extends ServerEvent>(
    event: Event,
    handler: (payload: ServerPayload<Event>) => void
  ): () => void;
  /** Resolves once the message is stored. */
  sendMessage(message: ClientPayload<'message'>): Promise<Message>;
  /** Dropped while disconnected. */
  signal<Event extends 'typing' | 'read'>(
    event: Event,
    payload: ClientPayload<Event>
  ): void;
}
