import { randomUUID } from 'node:crypto';
import {
  type Message,
  type MessageAck,
  Refusal,
  type ServerEvent,
  type ServerPayload,
} from '@repfellow/contract';
import { io, type Socket } from 'socket.io-client';

export interface SocketDriver {
  socket: Socket;
  /** Every payload of this event so far, oldest first. */
  received<Event extends ServerEvent>(event: Event): ServerPayload<Event>[];
  /** Sends a message, and rejects with the refusal if there is one. */
  say(chatId: string, text: string, id?: string): Promise<Message>;
}

export async function socketDriver(
  serverUrl: string,
  token?: string
): Promise<SocketDriver> {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    extraHeaders: token ? { authorization: `Bearer ${token}` } : {},
    forceNew: true,
    reconnection: false,
  });
  const log: { event: string; payload: never }[] = [];
  socket.onAny((event: string, payload) =>
    log.push({ event, payload: payload as never })
  );
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject)
  );

  return {
    socket,
    received: (event) =>
      log
        .filter((entry) => entry.event === event)
        .map((entry) => entry.payload),
    async say(chatId, text, id = randomUUID()) {
      const ack = (await socket.emitWithAck('message', {
        id,
        chatId,
        text,
      })) as MessageAck;
      if ('message' in ack) return ack.message;
      throw ack.error.code === 'unavailable'
        ? new Error(ack.error.message)
        : Refusal.from(ack.error);
    },
  };
}
