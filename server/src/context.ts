import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';

import type { Clock } from './adapters/clock';
import type { IdentityVerifier } from './adapters/identityVerifier';
import type { Mailer } from './adapters/mailer';
import type { PhotoStore } from './adapters/photoStore';
import type { PushGateway } from './adapters/push/gateway';
import type { Throttle } from './http/throttle';
import type { Live } from './realtime/live';

/** All that differs between production and development. */
export interface Services {
  clock: Clock;
  identityVerifier: IdentityVerifier;
  mailer: Mailer;
  photoStore: PhotoStore;
  pushGateway: PushGateway;
  log: Logger;
}

/** What a query or an action works with. */
export interface Context extends Services {
  db: EntityManager;
  live: Live;
  throttle: Throttle;
  /** Runs the named job now instead of at its next turn. */
  wake(job: string): void;
}

/** A context inside one transaction. */
export interface Action extends Context {
  now: Date;
  /** Socket events and file removals wait here, so a rollback has no effects. */
  afterCommit(effect: () => unknown): void;
}

export async function transact<Result>(
  ctx: Context,
  work: (tx: Action) => Promise<Result>
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await ctx.db.transaction((db) =>
    work({
      ...ctx,
      db,
      now: ctx.clock.now(),
      afterCommit: (effect) => effects.push(effect),
    })
  );

  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      // The write stands, so its caller must still hear of success.
      ctx.log.error({ err }, 'effect failed after commit');
    }
  }
  return result;
}
