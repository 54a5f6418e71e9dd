import type { Action } from '../../context';
import { NoticeSwitchesRow } from '../../db/entities';
import { forgetDevices } from './devices';
import { withdrawNoticesOf } from './outbox';

/** Removes a deleted member's phones, switches and waiting notices. */
export async function eraseNotices(tx: Action, userId: string): Promise<void> {
  await forgetDevices(tx, { userId });
  await tx.db.delete(NoticeSwitchesRow, { userId });
  await withdrawNoticesOf(tx, userId);
}
