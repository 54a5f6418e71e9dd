import { SWITCH_OF_NOTICE } from '@repfellow/contract';
import { differenceInSeconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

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
import { fetchAccessToken, ServiceAccount } from './googleAccount';

export interface FcmSettings {
  /** The text of the service account's JSON key file. */
  serviceAccount: string;
  origin: string;
}

interface FcmProblem {
  message?: string;
  details?: { errorCode?: string }[];
}

export function fcmGateway(settings: FcmSettings): PushGateway {
  const account = ServiceAccount.parse(JSON.parse(settings.serviceAccount));
  const post = lastingConnection(settings.origin);
  const path = `/v1/projects/${account.project_id}/messages:send`;
  const withCredential = sharedCredential(() => fetchAccessToken(account));

  return {
    async send(push) {
      const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
      const answer = await withCredential(
        (bearer) =>
          post(
            {
              ':path': path,
              authorization: `Bearer ${bearer}`,
              'content-type': 'application/json',
            },
            { message: messageOf(push) },
            signal
          ),
        ({ status }) => status === 401
      );
      return outcomeOf(answer);
    },
  };
}

/**
 * A data message, in the keys from which expo-notifications draws it. Of FCM's
 * own "notification" messages an offline phone gets only the last, so a chat
 * message could displace a reminder.
 */
function messageOf(push: Push): object {
  const { title, body } = alertOf(push);
  const seconds = Math.max(0, differenceInSeconds(push.expiresAt, Date.now()));
  return {
    token: push.token,
    android: { priority: 'HIGH', ttl: `${seconds}s` },
    data: {
      title,
      message: body,
      body: JSON.stringify(appDataOf(push)),
      channelId: SWITCH_OF_NOTICE[push.type],
      tag: push.collapseId,
    },
  };
}

function outcomeOf({ status, body, retryAfter }: GatewayAnswer): PushOutcome {
  if (status === 200) return { result: 'sent' };
  if (status === 429 || status >= 500) {
    const afterMs =
      retryAfterMs(retryAfter) ??
      (status === 429 ? millisecondsInMinute : undefined);
    return { result: 'retry', reason: `FCM ${status}`, afterMs };
  }

  const { message = '', details = [] } = (
    JSON.parse(body) as { error: FcmProblem }
  ).error;
  // A 400 also answers a faulty message, for which no phone may be dropped.
  const isDead =
    details.some(({ errorCode }) => errorCode === 'UNREGISTERED') ||
    (status === 400 && message.includes('registration token'));
  if (isDead) return { result: 'dead_token' };
  return {
    result: status === 401 ? 'retry' : 'rejected',
    reason: `FCM ${status} ${message}`,
  };
}
