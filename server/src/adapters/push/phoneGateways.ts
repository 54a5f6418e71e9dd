import pLimit from 'p-limit';

import { apnsGateway, type ApnsSettings } from './apns';
import { fcmGateway, type FcmSettings } from './fcm';
import { ANSWER_WITHIN_MS, type PushGateway } from './gateway';

export interface PushSettings {
  apns?: ApnsSettings;
  fcm?: FcmSettings;
}

/** FCM ends a connection that has more streams open. */
export const PUSHES_AT_ONCE = 100;

/** Sends through APNs or FCM. A platform with no settings gets in-app banners only. */
export function phoneGateways({ apns, fcm }: PushSettings): PushGateway {
  const lanes = {
    ios: apns && inLane(apnsGateway(apns)),
    android: fcm && inLane(fcmGateway(fcm)),
  };
  return {
    send: async (push) =>
      lanes[push.platform]?.send(push) ?? {
        result: 'rejected',
        reason: `No push key is set for ${push.platform}.`,
      },
  };
}

/** Each gateway has its own queue, so trouble at one delays nothing at the other. */
function inLane(gateway: PushGateway): PushGateway {
  const limit = pLimit(PUSHES_AT_ONCE);
  return {
    send(push) {
      // A push that starts later might outlast its lease in the outbox.
      const startBy = Date.now() + ANSWER_WITHIN_MS;
      return limit(() =>
        Date.now() < startBy
          ? gateway.send(push)
          : { result: 'retry', reason: 'The gateway is not keeping up.' }
      );
    },
  };
}
