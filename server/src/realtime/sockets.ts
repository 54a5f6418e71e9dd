import {
  CLIENT_EVENTS,
  type ClientEvent,
  isRefusal,
  type Outage,
  parseInput,
  Refusal,
  type RefusalBody,
} from '@repfellow/contract';
import { millisecondsInMinute } from 'date-fns/constants';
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

interface Line {
  userId: string;
  tokenHash: string;
  /** When the token was last checked, which also records the member's activity. */
  checkedAt: number;
  /** The socket's latest event, which the next one waits for. */
  turn?: Promise<unknown>;
}

/** Signs each socket in, and serves the contract's events on it in the order sent. */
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

  async function checkToken(socket: Socket): Promise<void> {
    const checkedAt = +ctx.clock.now();
    const { member, tokenHash } = await authenticate(ctx, tokenOf(socket));
    Object.assign(socket.data, { userId: member.id, tokenHash, checkedAt });
  }

  async function serve(
    socket: Socket,
    event: ClientEvent,
    payload: unknown
  ): Promise<object | void> {
    if (!Object.hasOwn(CLIENT_EVENTS, event))
      throw new Refusal('invalid_input', 'There is no such event.');

    const line = socket.data as Line;
    // Counted on arrival, so that a flood never waits in line.
    await ctx.throttle.countEvent(event, line.userId);
    const input = parseInput(CLIENT_EVENTS[event], payload);

    const handle = async (): Promise<object | void> => {
      if (Math.abs(+ctx.clock.now() - line.checkedAt) >= millisecondsInMinute)
        await checkToken(socket);
      return (handlers[event] as AnyHandler)(ctx, line.userId, input);
    };
    return (line.turn = line.turn?.then(handle, handle) ?? handle());
  }

  io.use((socket, next) => {
    checkToken(socket).then(
      () => next(),
      (error: unknown) => {
        const data = describe(error);
        next(Object.assign(new Error(data.message), { data }));
      }
    );
  });

  io.on('connection', (socket) => {
    const line = socket.data as Line;
    void socket.join([line.userId, line.tokenHash]);
    socket.emit('clock', { now: ctx.clock.now().toISOString() });
    // A token that ended during the handshake found no socket in these rooms to close.
    line.turn = checkToken(socket).catch(() => socket.disconnect(true));

    socket.onAny(async (event: ClientEvent, ...args: unknown[]) => {
      const last = args.at(-1);
      const acknowledge = typeof last === 'function' ? last : undefined;
      try {
        const answer = await serve(socket, event, args[0]);
        acknowledge?.(answer ?? {});
      } catch (error) {
        const body = describe(error);
        acknowledge?.({ error: body });
        if (body.code === 'unauthenticated') socket.disconnect(true);
      }
    });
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
