import type { Route } from './route';
import {
  ROUTE_NAMES,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from './routes';

/** One method per route. It rejects with a `Refusal` when the server says no. */
export type Backend = {
  [Name in RouteName]: (
    ...input: Record<string, never> extends RouteInput<Name>
      ? [RouteInput<Name>?]
      : [RouteInput<Name>]
  ) => Promise<RouteOutput<Name>>;
};

export type RawInput = Record<string, unknown>;

export function backendOver(
  send: (name: RouteName, input: RawInput) => Promise<unknown>
): Backend {
  return Object.fromEntries(
    ROUTE_NAMES.map((name) => [
      name,
      (input: RawInput = {}) => send(name, input),
    ])
  ) as unknown as Backend;
}

/** Spreads a route's input over its path, query and body. */
export function toHttpRequest(
  route: Route,
  input: RawInput
): { url: string; body?: RawInput } {
  const rest = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    delete rest[name];
    return encodeURIComponent(String(input[name]));
  });
  if (route.method === 'POST' || route.method === 'PUT')
    return { url: path, body: rest };

  const query = Object.entries(rest)
    .flatMap(([name, values]) =>
      [values ?? []]
        .flat()
        .map((value) => `${name}=${encodeURIComponent(String(value))}`)
    )
    .join('&');
  return { url: query ? `${path}?${query}` : path };
}
