import { millisecondsInHour } from 'date-fns/constants';
import { LessThanOrEqual } from 'typeorm';

import { LoginTokenRow, MailedCodeRow, SpentNonceRow } from '../../db/entities';
import type { Job } from '../../jobs';
import { TOKEN_IDLE_MS } from './tokens';

/** These already read as expired. This only frees their rows. */
export const sweepLogins: Job = {
  name: 'sweep-logins',
  everyMs: millisecondsInHour,
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(MailedCodeRow, { expiresAt: LessThanOrEqual(now) });
    await db.delete(SpentNonceRow, { expiresAt: LessThanOrEqual(now) });
    await db.delete(LoginTokenRow, {
      lastUsedAt: LessThanOrEqual(new Date(+now - TOKEN_IDLE_MS)),
    });
  },
};
