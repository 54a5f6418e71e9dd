import type { NoticeContent, PhonePlatform } from '@repfellow/contract';

export interface Push extends NoticeContent {
  token: string;
  platform: PhonePlatform;
  /** A repeat with the same id replaces the first on the phone. */
  collapseId: string;
  expiresAt: Date;
}

export type PushOutcome =
  | { result: 'sent' }
  | { result: 'dead_token' }
  | { result: 'retry'; reason: string; afterMs?: number }
  | { result: 'rejected'; reason: string };

export interface PushGateway {
  /** A rejection counts as `retry`. */
  send(push: Push): Promise<PushOutcome>;
}

/** How long a gateway has to answer one push. */
export const ANSWER_WITHIN_MS = 10_000;

/** Retry-After is a number of seconds or a date. */
export function retryAfterMs(header?: string): number | undefined {
  if (!header) return undefined;
  const waitMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return Number.isNaN(waitMs) ? undefined : waitMs;
}
