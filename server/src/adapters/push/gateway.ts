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
  send(push: Push): Promise<PushOutcome>;
}
