import type {
  PushPermission,
  PushService,
} from '@repfellow/app/src/services/push';
import type { Backend } from '@repfellow/contract';

import { localPush } from '../standIns/localPush';

/** Each tab is a phone. `GET /dev/pushes?token=` with its `pushToken` lists what it got. */
export function browserPush(api: Backend): PushService {
  const token = sessionStorage.getItem('pushToken') ?? crypto.randomUUID();
  sessionStorage.setItem('pushToken', token);

  return localPush(api, {
    token,
    answer: 'granted',
    get permission() {
      const saved = sessionStorage.getItem('pushPermission');
      return (saved ?? 'askable') as PushPermission;
    },
    set permission(permission) {
      sessionStorage.setItem('pushPermission', permission);
    },
  });
}
