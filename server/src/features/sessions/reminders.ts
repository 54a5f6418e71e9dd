import { reminderMoment, type ReminderOffset } from '@repfellow/contract';
import { differenceInMinutes } from 'date-fns';

import type { Action } from '../../context';
import type { SessionRow } from '../../db/entities';
import {
  notify,
  type QueuedNotice,
  retimeReminder,
  withdrawReminders,
} from '../notifications/outbox';
import { findGyms } from '../places/lookup';
import { lockSession, type Pairing } from './find';
import { DEFAULT_REMINDER_MIN, spanOf } from './rows';
import { saveSessions } from './step';
import { whenInWords } from './words';

/** For sessions whose time has just been agreed. */
export async function queueReminders(
  tx: Action,
  { me, partner }: Pairing,
  rows: SessionRow[]
): Promise<void> {
  await requeueMine(tx, { me, partner }, rows);
  await requeueMine(tx, { me: partner, partner: me }, rows);
}

async function requeueMine(
  tx: Action,
  pairing: Pairing,
  rows: SessionRow[]
): Promise<void> {
  const gyms = await findGyms(
    tx,
    rows.map((row) => row.gymId)
  );
  await withdrawReminders(
    tx,
    rows.map((row) => row.id),
    pairing.me.id
  );
  await notify(
    tx,
    rows.flatMap((row) => {
      const gymName = row.gymId ? gyms.get(row.gymId)?.name : undefined;
      return noticesFor(pairing, row, gymName, tx.now);
    })
  );
}

function noticesFor(
  { me, partner }: Pairing,
  row: SessionRow,
  gymName: string | undefined,
  now: Date
): QueuedNotice[] {
  const about = {
    userId: me.id,
    fromId: partner.id,
    data: { sessionId: row.id },
  };
  const name = `${row.workoutType} with ${partner.displayName}`;
  const prompt: QueuedNotice = {
    ...about,
    type: 'mark_done',
    title: `How was ${name}?`,
    body: 'Mark it Done to make it count.',
    dueAt: spanOf(row).until,
  };
  const dueAt = reminderMoment(
    row.startAt,
    row.reminderMin[me.id] ?? DEFAULT_REMINDER_MIN,
    now
  );
  if (!dueAt) return [prompt];

  const body = [whenInWords(row, me), gymName].filter(Boolean).join(' at ');
  return [
    {
      ...about,
      type: 'reminder',
      title: name,
      body,
      dueAt,
      expiresAt: row.startAt,
    },
    prompt,
  ];
}

export async function setReminder(
  tx: Action,
  memberId: string,
  { id, minutes }: { id: string; minutes: ReminderOffset }
): Promise<SessionRow> {
  const { session, ...pairing } = await lockSession(tx, memberId, id);
  if (session.reminderMin[memberId] === minutes) return session;

  const changed = {
    ...session,
    version: session.version + 1,
    reminderMin: { ...session.reminderMin, [memberId]: minutes },
  };
  await saveSessions(tx, [changed]);

  const dueAt = reminderMoment(session.startAt, minutes, tx.now);
  if (!dueAt || session.status !== 'confirmed') return changed;

  // The moment that was asked for always reminds. A shorter offset in its place
  // only moves a reminder that still waits, so that it never adds a second.
  if (differenceInMinutes(session.startAt, dueAt) === minutes)
    await requeueMine(tx, pairing, [changed]);
  else await retimeReminder(tx, id, memberId, dueAt);
  return changed;
}
