import { createHash } from 'node:crypto';
import { RATE_LIMITS, type RateLimitName, Refusal } from '@repfellow/contract';
import { formatDistanceStrict } from 'date-fns';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';

export interface Throttle {
  /** Counts one use, and refuses past the limit. */
  count(
    name: RateLimitName,
    by: { account?: string; address?: string }
  ): Promise<void>;
}

/** Counts in PostgreSQL, so that a limit holds across servers. */
export function databaseThrottle(dataSource: DataSource): Throttle {
  const limiters = new Map<string, RateLimiterPostgres>();

  async function consume(
    name: RateLimitName,
    scope: 'perAccount' | 'perAddress',
    key: string
  ): Promise<void> {
    const keyPrefix = `${name}:${scope}`;
    const limiter =
      limiters.get(keyPrefix) ??
      new RateLimiterPostgres({
        storeClient: dataSource,
        storeType: 'typeorm',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix,
        points: RATE_LIMITS[name][scope],
        duration: RATE_LIMITS[name].minutes * 60,
      });
    limiters.set(keyPrefix, limiter);

    try {
      // Hashed, so that the table holds no email or network address.
      await limiter.consume(createHash('sha256').update(key).digest('hex'));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const wait = formatDistanceStrict(error.msBeforeNext, 0, {
        roundingMethod: 'ceil',
      });
      throw new Refusal(
        'rate_limited',
        `Too many tries. Try again in ${wait}.`,
        { retryAfterMs: error.msBeforeNext }
      );
    }
  }

  return {
    async count(name, { account, address }) {
      if (address) await consume(name, 'perAddress', address);
      if (account) await consume(name, 'perAccount', account);
    },
  };
}
