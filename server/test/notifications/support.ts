import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';

import type { Member } from '../../../dev/src/driver/fixtures';
import type { SocketDriver } from '../../../dev/src/driver/socket';
import type { DevServer } from '../../../dev/src/server/startDevServer';
import type { Push, PushOutcome } from '../../src/adapters/push/gateway';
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

/** A gateway that gives each phone the answers set for it, and then accepts. */
export function scriptedGateway() {
  const answers = new Map<
    string,
    (PushOutcome | Promise<PushOutcome> | Error)[]
  >();
  const attempts: Push[] = [];
  return {
    answers,
    attemptsAt: (token: string) =>
      attempts.filter((push) => push.token === token),
    async send(push: Push): Promise<PushOutcome> {
      attempts.push(push);
      const answer = answers.get(push.token)?.shift();
      if (answer instanceof Error) throw answer;
      return answer ?? { result: 'sent' };
    },
  };
}

/** The notices that a socket got, once all that were sent before now have arrived. */
export async function bannersOf(server: DevServer, driver: SocketDriver) {
  const tick = new Promise((resolve) => driver.socket.once('changed', resolve));
  server.ctx.live.changed([driver.socket.id!]);
  await tick;
  return driver.received('notice');
}
