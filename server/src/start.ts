import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import { Server } from 'socket.io';
import type { DataSource } from 'typeorm';

import type { Context, Services } from './context';
import { connectDatabase, withStartupLock } from './db/dataSource';
import { FEATURES } from './features';
import { logAnswers } from './http/accessLog';
import { answerFailures } from './http/failures';
import { contractRouter } from './http/router';
import type { Throttle } from './http/throttle';
import { jobRunner } from './jobs';
import { joinCluster } from './realtime/cluster';
import { liveOver } from './realtime/live';
import { RELAY_EVERY_MS } from './realtime/relay';
import { serveSockets } from './realtime/sockets';

/** Longer than a load balancer's usual minute, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 75_000;

export interface StartOptions {
  databaseUrl: string;
  host: string;
  port: number;
  services: Services;
  makeThrottle(dataSource: DataSource): Throttle;
  /** Express's `trust proxy` setting. */
  trustProxy?: string | number;
  /** Sees each request before the API does. */
  front?: RequestHandler;
}

export interface RunningServer {
  port: number;
  ctx: Context;
  /** Runs all work that is due, and tells open apps the time. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

export async function start(options: StartOptions): Promise<RunningServer> {
  const dataSource = await connectDatabase(options.databaseUrl);
  const app = express();
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  const io = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
  });
  const leaveCluster = joinCluster(
    io,
    options.databaseUrl,
    options.services.log
  );
  const ctx: Context = {
    ...options.services,
    db: dataSource.manager,
    live: liveOver(io),
    throttle: options.makeThrottle(dataSource),
    wake: (job) => jobs.wake(job),
  };
  const jobs = jobRunner(
    ctx,
    FEATURES.flatMap((feature) => feature.jobs ?? [])
  );

  app.set('trust proxy', options.trustProxy ?? false);
  app.set('etag', false);
  if (options.front) app.use(options.front);
  app.use(logAnswers(ctx.log), helmet());
  app.use(
    contractRouter(
      ctx,
      Object.assign({}, ...FEATURES.map((feature) => feature.routes))
    )
  );
  app.use(answerFailures(ctx.log));
  serveSockets(
    io,
    ctx,
    Object.assign({}, ...FEATURES.map((feature) => feature.events))
  );

  async function stop(): Promise<void> {
    // A connection that is busy now would otherwise be kept alive, and go on taking calls.
    const sweep = setInterval(() => http.closeIdleConnections(), 10);
    await io.close();
    clearInterval(sweep);
    await jobs.stop();
    await sleep(RELAY_EVERY_MS);
    await leaveCluster();
    await dataSource.destroy();
  }

  try {
    await withStartupLock(dataSource, async () => {
      await dataSource.runMigrations();
      for (const feature of FEATURES) await feature.prepare?.(ctx);
    });
    await once(http.listen(options.port, options.host), 'listening');
  } catch (error) {
    await stop();
    throw error;
  }
  jobs.start();

  return {
    port: (http.address() as AddressInfo).port,
    ctx,
    async catchUp() {
      await jobs.runDue();
      io.local.emit('clock', { now: ctx.clock.now().toISOString() });
    },
    stop,
  };
}
