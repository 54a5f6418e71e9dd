import type {
  ClientEvent,
  ClientPayload,
  ParsedInput,
  RouteName,
  RouteOutput,
  ROUTES,
} from '@repfellow/contract';

import type { Context } from './context';
import type { UserRow } from './db/entities';
import type { Job } from './jobs';

/** A call by a signed-in member. */
export interface MemberContext extends Context {
  member: UserRow;
  tokenHash: string;
}

type Routes = typeof ROUTES;

export type RouteHandlers = {
  [Name in RouteName]: (
    ctx: Routes[Name] extends { access: 'guest' } ? Context : MemberContext,
    input: Routes[Name] extends { multipart: true }
      ? ParsedInput<Name> & { file: { name: string; bytes: Buffer } }
      : ParsedInput<Name>
  ) => Promise<
    RouteOutput<Name> extends Record<string, never> ? void : RouteOutput<Name>
  >;
};

export type EventHandlers = {
  /** What it resolves to is the acknowledgement. */
  [Event in ClientEvent]: (
    ctx: Context,
    userId: string,
    payload: ClientPayload<Event>
  ) => Promise<object | void>;
};

/** What a folder of `features/` plugs into the server. */
export interface Feature {
  routes: Partial<RouteHandlers>;
  events?: Partial<EventHandlers>;
  jobs?: Job[];
  /** Runs at start, after the migrations, on one server at a time. */
  prepare?(ctx: Context): Promise<void>;
}
