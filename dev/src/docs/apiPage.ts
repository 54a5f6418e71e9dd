import {
  CLIENT_EVENTS,
  EVENTS_PER_MINUTE,
  LIMITS,
  nothing,
  RATE_LIMITS,
  type RateLimit,
  REFUSAL_STATUS,
  RefusalBody,
  type Route,
  ROUTE_NAMES,
  routeOf,
  SERVER_EVENTS,
  SERVER_TIME_HEADER,
} from '@repfellow/contract';

import { shapeOf } from './shapes';

function lines<Value>(
  table: Record<string, Value>,
  write: (name: string, value: Value) => string
): string {
  return Object.entries(table)
    .map(([name, value]) => write(name, value))
    .join('\n');
}

function describeRoute(route: Route, types: Map<string, string>): string {
  const notes = [
    route.summary,
    route.access === 'guest' && 'Needs no token.',
    route.access === 'moderator' && 'For moderators only.',
    route.rateLimit && `Counts toward \`${route.rateLimit}\`.`,
  ];
  const shapes = [
    route.input !== nothing &&
      `- Takes ${route.multipart ? 'a multipart form with `file` and ' : ''}\`${shapeOf(route.input)}\``,
    route.output !== nothing &&
      `- Gives \`${route.produces ?? shapeOf(route.output, types)}\``,
  ];
  return [
    `### ${route.method} ${route.path}`,
    notes.filter(Boolean).join(' '),
    shapes.filter(Boolean).join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The text of docs/api.md. */
export function apiPage(): string {
  const types = new Map<string, string>();

  return `# API

\`npm run docs:api\` writes this page from \`contract/\`, and a test keeps it current.

- Bodies and answers are JSON. GET and DELETE take their input in the path and query.
- Send \`Authorization: Bearer TOKEN\` unless a route needs no token.
- A \`date-time\` is ISO 8601 with an offset, and comes back in UTC. Each success has the server's clock in \`${SERVER_TIME_HEADER}\`.
- Numbers in brackets are the least and most allowed. Text is trimmed, then counted in code points.
- Pass a list's \`nextCursor\` as \`cursor\` for its next page.
- The caller makes the \`id\` of a request, message, session or report. Repeating it has no second effect.

## Refusals

A refusal's body is a \`${shapeOf(RefusalBody, types)}\`, whose \`message\` can be shown to the member. A 5xx has the code
\`unavailable\`, and is worth a retry.

| Code | Status |
| --- | --- |
${lines(REFUSAL_STATUS, (code, status) => `| \`${code}\` | ${status} |`)}

## Limits

A JSON body can have ${LIMITS.jsonBodyBytes / 1024} KB, and nests no deeper than its shape below. A photo can have ${LIMITS.photoBytes / 2 ** 20} MB
([and so many pixels](rules/profile.md#photos)). Rates are counted in PostgreSQL, across servers. Before sign-in the account is the email address, and an
IPv6 /64 is one network address.

| Rate | Per account | Per network address | In minutes |
| --- | --- | --- | --- |
${lines<RateLimit>(RATE_LIMITS, (name, limit) => `| \`${name}\` | ${limit.perAccount} | ${limit.perAddress ?? ''} | ${limit.minutes} |`)}

## Routes

${ROUTE_NAMES.map((name) => describeRoute(routeOf(name), types)).join('\n\n')}

## Socket

Socket.IO on the same port, over WebSocket only. The handshake carries the bearer header or \`auth.token\`. An event is
acknowledged with \`{}\`, a stored message with \`{ message }\`, and a refusal with \`{ error }\`. An event over 1 MB closes its
socket. Rates are per account on each server.

The app sends:

${lines(CLIENT_EVENTS, (event, schema) => `- \`${event}\`, up to ${EVENTS_PER_MINUTE[event as keyof typeof CLIENT_EVENTS]} a minute: \`${shapeOf(schema)}\``)}

The app receives:

${lines(SERVER_EVENTS, (event, schema) => `- \`${event}\`: \`${shapeOf(schema, types)}\``)}

## Types

${lines(Object.fromEntries([...types].sort()), (name, shape) => `- **${name}**: \`${shape}\``)}
`;
}
