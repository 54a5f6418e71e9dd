import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';

import type { Member } from '../../../dev/src/driver/fixtures';
import type { DevServer } from '../../../dev/src/server/startDevServer';
import { transact } from '../../src/context';
import {
  notify,
  type QueuedNotice,
} from '../../src/features/notifications/outbox';
import { START } from '../support/world';

export const after = (seconds: number) => addSeconds(START, seconds);

export async function addPhone({ api }: Pick<Member, 'api'>) {
  const token = randomUUID();
  await api.registerDevice({ token, platform: 'ios' });
  return token;
}

export function queue(
  server: DevServer,
  member: { id: string },
  ...notices: Partial<QueuedNotice>[]
) {
  return transact(server.ctx, (tx) =>
    notify(
      tx,
      (notices.length > 0 ? notices : [{}]).map((notice) => ({
        userId: member.id,
        fromId: null,
        type: 'message',
        title: 'Ben',
        body: 'Squats at six?',
        data: {},
        ...notice,
      }))
    )
  );
}

/** A promise that the test resolves when it chooses. */
export function gate<Value>() {
  let open!: (value: Value) => void;
  const opened = new Promise<Value>((resolve) => (open = resolve));
  return { open, opened };
}
