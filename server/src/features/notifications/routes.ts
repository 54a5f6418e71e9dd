import { transact } from '../../context';
import type { Feature } from '../../feature';
import { forgetDevices, registerDevice } from './devices';
import { OUTBOX_JOB } from './outbox';
import { senderOf } from './sender';
import { getNoticeSwitches, setNoticeSwitches } from './switches';

export const notifications: Feature = {
  routes: {
    registerDevice,
    unregisterDevice: (ctx) =>
      transact(ctx, (tx) => forgetDevices(tx, { tokenHash: ctx.tokenHash })),
    getNoticeSwitches,
    setNoticeSwitches,
  },
  jobs: [
    {
      name: OUTBOX_JOB,
      everyMs: 500,
      run: (ctx, stopping) => senderOf(ctx).startDue(stopping),
      finish: (ctx) => senderOf(ctx).finish(),
    },
  ],
};
