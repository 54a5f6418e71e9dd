import {
  CLIENT_EVENTS,
  type ClientEvent,
  isRefusal,
  type Outage,
  parseInput,
  type RefusalBody,
} from '@repfellow/contract';
import type { Server, Socket } from 'socket.io';

import type { Context } from '../context';
import type { EventHandlers } from '../feature';
import { authenticate, bearerToken } from '../features/accounts/tokens';
import { OUTAGE } from '../http/failures';

type AnyHandler = (
  ctx: Context,
  userId: string,
  payload: unknown
) => Promise<object | void>;

/** Signs each socket in, and serves the contract's events on it. */
export function serveSockets(
  io: Server,
  ctx: Context,
  handlers: EventHandlers
): void {
  function describe(err: unknown): RefusalBody | Outage {
    if (isRefusal(err)) return err.body;
    ctx.log.error({ err }, 'socket event failed');
    return OUTAGE;
  }

  io.use((socket, next) => {
    authenticate(ctx, tokenOf(socket)).then(
      ({ member, tokenHash }) => {
        socket.data = { userId: member.id, tokenHash };
        next();
      },
      (error: unknown) => {
        const data = describe(error);
        next(Object.assign(new Error(data.message), { data }));
      }
    );
  });

  io.on('connection', (socket) => {
    const { userId, tokenHash } = socket.data as {
      userId: string;
      tokenHash: string;
    };
    void socket.join([userId, tokenHash]);
    socket.emit('clock', { now: ctx.clock.now().toISOString() });

    for (const event of Object.keys(CLIENT_EVENTS) as ClientEvent[]) {
      socket.on(event, async (...args: unknown[]) => {
        let answer: object | void;
        try {
          answer = await (handlers[event] as AnyHandler)(
            ctx,
            userId,
            parseInput(CLIENT_EVENTS[event], args[0])
          );
        } catch (error) {
          answer = { error: describe(error) };
        }
        const acknowledge = args.at(-1);
        if (typeof acknowledge === 'function') acknowledge(answer ?? {});
      });
    }
  });
}

/** A browser can't set a header on a WebSocket, so `auth.token` counts too. */
function tokenOf({ handshake }: Socket): string | undefined {
  const { token } = handshake.auth;
  return (
    bearerToken(handshake.headers.authorization) ??
    (typeof token === 'string' ? token : undefined)
  );
}
