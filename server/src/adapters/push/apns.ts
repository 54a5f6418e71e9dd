import { createPrivateKey } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { SignJWT } from 'jose';

import { type GatewayAnswer, lastingConnection } from './connection';
import { alertOf, appDataOf } from './content';
import { sharedCredential } from './credential';
import {
  ANSWER_WITHIN_MS,
  type Push,
  type PushGateway,
  type PushOutcome,
  retryAfterMs,
} from './gateway';

export interface ApnsSettings {
  /** The text of the .p8 file. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  origin: string;
}

/** Apple wants a new provider token every 20 to 60 minutes. */
const TOKEN_LIFE_MS = 45 * millisecondsInMinute;
const AFTER_FAULT_MS = 15 * millisecondsInMinute;
const NEVER_RETRY = ['DeviceTokenNotForTopic', 'Forbidden', 'PayloadTooLarge'];

export function apnsGateway(settings: ApnsSettings): PushGateway {
  const key = createPrivateKey(settings.privateKey);
  const post = lastingConnection(settings.origin);
  const withCredential = sharedCredential(async () => ({
    bearer: await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuer(settings.teamId)
      .setIssuedAt()
      .sign(key),
    lifeMs: TOKEN_LIFE_MS,
  }));

  return {
    async send(push) {
      const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
      const headers = {
        ':path': `/3/device/${encodeURIComponent(push.token)}`,
        'apns-topic': settings.bundleId,
        'apns-push-type': 'alert',
        'apns-priority': 10,
        'apns-collapse-id': push.collapseId,
        'apns-expiration': getUnixTime(push.expiresAt),
      };
      const answer = await withCredential(
        (bearer) =>
          post(
            { ...headers, authorization: `bearer ${bearer}` },
            payloadOf(push),
            signal
          ),
        (answer) => codeOf(answer) === 'ExpiredProviderToken'
      );
      return outcomeOf(answer, push);
    },
  };
}

// On iOS, expo-notifications reads a push's data from the key `body`.
function payloadOf(push: Push): object {
  return {
    aps: {
      alert: alertOf(push),
      sound: 'default',
      'thread-id': push.data.sessionId ?? push.data.chatId,
    },
    body: appDataOf(push),
  };
}

function codeOf({ body }: GatewayAnswer): string {
  return (JSON.parse(body || '{}') as { reason?: string }).reason ?? '';
}

function outcomeOf(answer: GatewayAnswer, { expiresAt }: Push): PushOutcome {
  if (answer.status === 200) return { result: 'sent' };
  const code = codeOf(answer);
  if (answer.status === 410 || code === 'BadDeviceToken') {
    return { result: 'dead_token' };
  }

  const reason = `APNs ${answer.status} ${code}`;
  if (NEVER_RETRY.includes(code)) return { result: 'rejected', reason };

  // Apple asks for 15 minutes after a fault, which a reminder may not have.
  const afterFaultMs = Math.min(AFTER_FAULT_MS, (+expiresAt - Date.now()) / 2);
  const afterMs =
    retryAfterMs(answer.retryAfter) ??
    (answer.status >= 500 ? afterFaultMs : undefined);
  return { result: 'retry', reason, afterMs };
}
