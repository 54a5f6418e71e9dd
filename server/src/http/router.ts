import {
  isRefusal,
  parseInput,
  type RawInput,
  Refusal,
  type Route,
  ROUTE_NAMES,
  routeOf,
  SERVER_TIME_HEADER,
} from '@repfellow/contract';
import { type Request, type RequestHandler, Router } from 'express';

import type { Context } from '../context';
import type { RouteHandlers } from '../feature';
import { authenticate, bearerToken } from '../features/accounts/tokens';
import { readJson, readUpload } from './body';

type AnyHandler = (ctx: Context, input: RawInput) => Promise<unknown>;

const nothingHere = (): Refusal =>
  new Refusal('not_found', 'There is nothing at this address.');

/** Serves each route of the contract: sign-in, role, parsing and rate limit, then its handler. */
export function contractRouter(ctx: Context, handlers: RouteHandlers): Router {
  const router = Router();
  for (const name of ROUTE_NAMES) {
    const route = routeOf(name);
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    router[method](route.path, serve(ctx, route, handlers[name] as AnyHandler));
  }
  return router.use(() => {
    throw nothingHere();
  });
}

function serve(
  ctx: Context,
  route: Route,
  handler: AnyHandler
): RequestHandler {
  return async (req, res) => {
    // The token comes first, so that a guest's body is never read.
    const login =
      route.access === 'guest'
        ? undefined
        : await authenticate(ctx, bearerToken(req.headers.authorization));
    if (route.access === 'moderator' && login?.member.role !== 'moderator') {
      throw new Refusal('forbidden', 'Only moderators can do this.');
    }

    const countUse = async (account?: string): Promise<void> =>
      route.rateLimit &&
      ctx.throttle.count(route.rateLimit, { account, address: req.ip });
    if (login) await countUse(login.member.id);
    const file = route.multipart
      ? await readUpload(req, res)
      : await readJson(req, res);
    const input = inputOf(route, req);
    if (!login) await countUse(input.email as string | undefined);

    const output = await handler(
      { ...ctx, ...login },
      file ? { ...input, file } : input
    );
    res.set(SERVER_TIME_HEADER, ctx.clock.now().toISOString());
    // A photo's bytes never change, so the phone that fetched it may keep it.
    res
      .vary('authorization')
      .set(
        'cache-control',
        route.produces === 'image/jpeg' ? 'private, max-age=86400' : 'no-store'
      );
    if (route.produces) res.type(route.produces).send(output);
    else res.json(output ?? {});
  };
}

function inputOf(route: Route, req: Request): RawInput {
  const given: unknown =
    route.method === 'POST' || route.method === 'PUT' ? req.body : req.query;
  try {
    return parseInput(route.input, {
      ...(given as object),
      ...req.params,
    }) as RawInput;
  } catch (error) {
    // A malformed id in the path names nothing, like any other unknown id.
    const badFields = Object.keys(
      (isRefusal(error) && error.body.fields) || {}
    );
    throw badFields.some((field) => field in req.params)
      ? nothingHere()
      : error;
  }
}
