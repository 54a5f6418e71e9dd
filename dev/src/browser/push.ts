import type { PushService } from '@repfellow/app/src/services/push';
import type { Backend } from '@repfellow/contract';

export function browserPush(_api: Backend): PushService {
  return {
    register: async () => {},
    unregister: async () => {},
    onReceive: () => () => {},
  };
}
