import { folderPhotoStore } from '@repfellow/server/adapters/photoStore';
import type { Services } from '@repfellow/server/context';
import {
  databaseThrottle,
  type Throttle,
} from '@repfellow/server/http/throttle';
import { createLog } from '@repfellow/server/log';
import { type RunningServer, start } from '@repfellow/server/start';
import type { Router } from 'express';

import { settableClock } from './clock';
import { claimDevDatabase } from './database';
import { type DevControls, devRoutes } from './devRoutes';
import { DEV_PHOTO_FOLDER } from './environment';
import { previewVerifier } from './previewVerifier';
import { mailbox, pushRecorder } from './recorders';

export interface DevServerOptions {
  databaseUrl: string;
  host?: string;
  /** Any free port, unless given. */
  port?: number;
  now?: string;
  /** Keeps production's rate limits, which are otherwise lifted. */
  rateLimits?: boolean;
  services?: Partial<Services>;
}

export interface DevServer extends RunningServer, DevControls {
  url: string;
  /** Takes more `/dev` routes, behind the loopback check. */
  routes: Router;
}

const noThrottle = (): Throttle => ({
  count: async () => {},
  refund: async () => {},
  countEvent: async () => {},
});

/** The real server, handed a settable clock, a mailbox and a push recorder. */
export async function startDevServer(
  options: DevServerOptions
): Promise<DevServer> {
  await claimDevDatabase(options.databaseUrl);

  const clock = settableClock();
  if (options.now) clock.set(new Date(options.now));
  const controls: DevControls = {
    mailbox: mailbox(),
    pushes: pushRecorder(),
    async setClock(now) {
      clock.set(new Date(now));
      await server.catchUp();
    },
  };
  const routes = devRoutes(controls);
  const server = await start({
    databaseUrl: options.databaseUrl,
    host: options.host ?? '127.0.0.1',
    port: options.port ?? 0,
    makeThrottle: options.rateLimits ? databaseThrottle : noThrottle,
    front: routes,
    services: {
      clock,
      identityVerifier: previewVerifier,
      mailer: controls.mailbox,
      pushGateway: controls.pushes,
      photoStore: folderPhotoStore(DEV_PHOTO_FOLDER),
      log: createLog('warn'),
      ...options.services,
    },
  });

  return {
    ...server,
    ...controls,
    routes,
    url: `http://127.0.0.1:${server.port}`,
  };
}
