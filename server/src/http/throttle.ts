import { createHash } from 'node:crypto';
import {
  type ClientEvent,
  EVENTS_PER_MINUTE,
  RATE_LIMITS,
  type RateLimit,
  type RateLimitName,
  Refusal,
} from '@repfellow/contract';
import { formatDistanceStrict } from 'date-fns';
import ipaddr from 'ipaddr.js';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';

/** Each call counts one use, and refuses `rate_limited` past the limit. */
export interface Throttle {
  /** Counts in PostgreSQL, so that the limit holds across servers. */
  count(
    name: RateLimitName,
    by: { account?: string; address?: string }
  ): Promise<void>;
  /** Gives an account back a use that failed through no fault of its own. */
  refund(name: RateLimitName, account: string): Promise<void>;
  /** Counts in this server's memory, so that it costs no query. */
  countEvent(event: ClientEvent, userId: string): Promise<void>;
}

export function databaseThrottle(dataSource: DataSource): Throttle {
  const limiters: Record<string, RateLimiterAbstract> = {};

  async function countStored(
    name: RateLimitName,
    scope: 'perAccount' | 'perAddress',
    key: string | undefined,
    change: typeof consume = consume
  ): Promise<void> {
    const limit: RateLimit = RATE_LIMITS[name];
    const points = limit[scope];
    if (!key || !points) return;

    const keyPrefix = `${name}:${scope}`;
    const limiter = (limiters[keyPrefix] ??= new RateLimiterPostgres({
      storeClient: dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration: limit.minutes * 60,
    }));
    // Hashed, so that the table holds no email or network address.
    await change(limiter, createHash('sha256').update(key).digest('hex'));
  }

  return {
    async count(name, { account, address }) {
      await countStored(name, 'perAddress', address && networkOf(address));
      await countStored(name, 'perAccount', account);
    },
    refund: (name, account) =>
      countStored(name, 'perAccount', account, async (limiter, key) => {
        await limiter.reward(key);
      }),
    countEvent: (event, userId) =>
      consume(
        (limiters[event] ??= new RateLimiterMemory({
          points: EVENTS_PER_MINUTE[event],
          duration: 60,
        })),
        userId
      ),
  };
}

/** One IPv6 customer has a whole /64 to take addresses from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

async function consume(
  limiter: RateLimiterAbstract,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const wait = formatDistanceStrict(error.msBeforeNext, 0, {
      roundingMethod: 'ceil',
    });
    throw new Refusal('rate_limited', `Too many tries. Try again in ${wait}.`, {
      retryAfterMs: error.msBeforeNext,
    });
  }
}
