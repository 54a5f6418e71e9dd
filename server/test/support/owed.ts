// What a member should have been sent and awarded, worked out afresh from the
// sessions that the API shows. It shares no code with the server.
import type { Session } from '@repfellow/contract';
import { getISOWeek, parseISO } from 'date-fns';

/** Follows one member's sessions, and gives the reminders due so far as "id start". */
export function reminderLedger(memberId: string) {
  const owed = new Map<
    string,
    { startAt: string; chosen: number; dueAt?: number }
  >();
  const due: string[] = [];

  return (sessions: Session[], now: number) => {
    for (const { id, status, startAt, reminderMin } of sessions) {
      if (status !== 'confirmed') continue;

      const chosen = reminderMin[memberId]!;
      const before = (minutes: number) =>
        Date.parse(startAt) - minutes * 60_000;
      const ahead = [1440, 60, 15]
        .filter((minutes) => minutes <= chosen)
        .map(before)
        .find((moment) => moment > now);
      const known = owed.get(id);
      let dueAt = known?.dueAt;
      if (known?.startAt !== startAt) dueAt = ahead;
      else if (known.chosen !== chosen && (dueAt || before(chosen) > now))
        dueAt = ahead;
      else if (dueAt && dueAt <= now) {
        if (now < before(0)) due.push(`${id} ${startAt}`);
        dueAt = undefined;
      }
      owed.set(id, { startAt, chosen, dueAt });
    }
    return due.toSorted();
  };
}

export function pointsOwed(
  memberId: string,
  timeZone: string,
  sessions: Session[]
) {
  const days = sessions
    .filter(
      ({ status, doneBy }) =>
        status === 'completed' && doneBy.includes(memberId)
    )
    .map(({ startAt }) =>
      new Date(startAt).toLocaleDateString('sv', { timeZone })
    );
  const tally = <Key>(keys: Key[]) =>
    [...new Set(keys)].map(
      (key) => keys.filter((other) => other === key).length
    );

  const paid = tally(days).reduce((sum, count) => sum + Math.min(count, 2), 0);
  const fullWeeks = tally(days.map((day) => getISOWeek(parseISO(day)))).filter(
    (count) => count >= 3
  );
  return paid * 10 + fullWeeks.length * 20;
}
