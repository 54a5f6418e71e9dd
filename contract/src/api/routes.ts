import { z } from 'zod';

import { nothing } from '../fields';
import { accountRoutes } from './accounts';
import { buddyRoutes } from './buddies';
import { chatRoutes } from './chats';
import { discoverRoutes } from './discover';
import { inviteRoutes } from './invites';
import { notificationRoutes } from './notifications';
import { photoRoutes } from './photos';
import { placeRoutes } from './places';
import { profileRoutes } from './profiles';
import { requestRoutes } from './requests';
import { rewardRoutes } from './rewards';
import type { Route, RouteTable } from './route';
import { safetyRoutes } from './safety';
import { sessionRoutes } from './sessions';

/** Every HTTP call. The server, the app, the tests and the API page read it. */
export const ROUTES = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the server can reach its database.',
    access: 'guest',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  },
  ...accountRoutes,
  ...profileRoutes,
  ...photoRoutes,
  ...placeRoutes,
  ...discoverRoutes,
  ...inviteRoutes,
  ...requestRoutes,
  ...buddyRoutes,
  ...chatRoutes,
  ...sessionRoutes,
  ...rewardRoutes,
  ...safetyRoutes,
  ...notificationRoutes,
} satisfies RouteTable;

export type RouteName = keyof typeof ROUTES;
export type RouteInput<Name extends RouteName> = z.input<
  (typeof ROUTES)[Name]['input']
>;
export type ParsedInput<Name extends RouteName> = z.output<
  (typeof ROUTES)[Name]['input']
>;
export type RouteOutput<Name extends RouteName> = z.output<
  (typeof ROUTES)[Name]['output']
>;

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export function routeOf(name: RouteName): Route {
  return ROUTES[name];
}

/** Every answer carries the server's clock, which the app follows. */
export const SERVER_TIME_HEADER = 'x-server-time';
