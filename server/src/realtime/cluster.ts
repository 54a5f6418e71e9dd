import type { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** The most that a NOTIFY holds. The adapter's default is one byte more. */
const NOTIFY_BYTES = 7999;

/** Joins the other servers on this database. Call what it returns after closing `io`. */
export function joinCluster(
  io: Server,
  databaseUrl: string,
  log: Logger
): () => Promise<void> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'repfellow',
    max: 3,
    connectionTimeoutMillis: 10_000,
  });
  const errorHandler = (err: Error): void =>
    log.warn({ err }, 'relay between servers failed');
  const held = new Set<pg.PoolClient>();
  let wasCut = false;

  // Other servers' events were lost until the adapter listens again. An app
  // that reconnects then is signed in afresh and fetches what it missed.
  function reconnectApps(): void {
    io.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  pool
    .on('error', errorHandler)
    .on('acquire', (client) => held.add(client))
    .on('release', (_, client) => held.delete(client))
    .on('connect', (client) => {
      // The adapter neither handles its listener's errors nor releases it once it is cut.
      client.on('error', errorHandler).on('end', () => {
        if (!held.has(client)) return;
        client.release(true);
        wasCut = true;
      });
      (client as EventEmitter).on('newListener', (event) => {
        if (event === 'notification' && wasCut)
          client.once('drain', reconnectApps);
      });
    });
  io.adapter(
    createAdapter(pool, { errorHandler, payloadThreshold: NOTIFY_BYTES })
  );

  return () => pool.end();
}
