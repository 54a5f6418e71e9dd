import {
  type MessageAck,
  Refusal,
  SERVER_EVENTS,
  type ServerPayload,
} from '@repfellow/contract';
import { io } from 'socket.io-client';

import { Unreachable } from '../../utils/failures';
import type { ChatChannel } from '../chat';
import { bearerHeader, dropToken, serverLink } from './link';

const ACK_TIMEOUT_MS = 10_000;
const REJOIN_MS = 2000;

export function socketChannel(serverUrl: string): ChatChannel {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: 15_000,
  });
  let token: string | null = null;
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  function open(): void {
    if (socket.connected) return;
    close();
    token = serverLink.getState().token;
    socket.auth = { token };
    socket.io.opts.extraHeaders = bearerHeader();
    socket.connect();
  }

  function close(): void {
    clearTimeout(rejoin);
    socket.disconnect();
  }

  // Socket.IO gives up once the server closes or denies the socket. Knocking
  // again tells an ended token from a passing fault.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') rejoin = setTimeout(open);
  });
  socket.on('connect_error', (error: Error & { data?: { code?: string } }) => {
    if (error.data?.code === 'unauthenticated') dropToken(token);
    else if (!socket.active) rejoin = setTimeout(open, REJOIN_MS);
  });

  return {
    open,
    close,
    onConnection(handler) {
      const tell = (): void => handler(socket.connected);
      socket.on('connect', tell).on('disconnect', tell);
      return () => void socket.off('connect', tell).off('disconnect', tell);
    },
    on(event, handler) {
      const listener = (payload: unknown): void => {
        const parsed = SERVER_EVENTS[event].safeParse(payload);
        if (parsed.success) handler(parsed.data as ServerPayload<typeof event>);
      };
      socket.on(event as string, listener);
      return () => void socket.off(event as string, listener);
    },
    async sendMessage(message) {
      // Socket.IO would buffer it, and might send it for the next account.
      if (!socket.connected) throw new Unreachable('The socket is closed.');
      const { engine } = socket.io;
      const ack = (await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('message', message)
        .catch((cause: Error) => {
          // Silence means a dead line, which closing makes Socket.IO replace.
          engine.close();
          throw new Unreachable(cause.message);
        })) as MessageAck;
      if ('message' in ack) return SERVER_EVENTS.message.parse(ack.message);
      throw ack.error.code === 'unavailable'
        ? new Error(ack.error.message)
        : Refusal.from(ack.error);
    },
    signal(event, payload) {
      if (socket.connected) socket.emit(event, payload);
    },
  };
}
