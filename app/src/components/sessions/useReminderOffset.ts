import type { ReminderOffset, Session } from '@repfellow/contract';

import { useIsAhead } from '../../store/clock';
import { useMe } from '../../store/me';

export const OFFSET_NAMES: Record<ReminderOffset, string> = {
  15: '15 min',
  60: '1 hour',
  1440: '1 day',
};

/** My offset, while the session can still remind me. */
export function useReminderOffset(
  session: Session
): ReminderOffset | undefined {
  const { id } = useMe();
  const reminds = useIsAhead(session.startAt) && session.status === 'confirmed';
  return reminds ? session.reminderMin[id] : undefined;
}
