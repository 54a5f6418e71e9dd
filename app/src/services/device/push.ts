import type { Backend } from '@repfellow/contract';

import type { PushService } from '../push';

export function phonePush(_api: Backend): PushService {
  return {
    register: async () => {},
    unregister: async () => {},
    onReceive: () => () => {},
  };
}
