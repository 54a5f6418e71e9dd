import type { ReactElement } from 'react';
import {
  REMINDER_OFFSETS,
  reminderMoment,
  type ReminderOffset,
  type Session,
} from '@repfellow/contract';
import { differenceInMinutes } from 'date-fns';

import { NotificationsAsk } from '../../../components/notices/NotificationsAsk';
import {
  OFFSET_NAMES,
  useReminderOffset,
} from '../../../components/sessions/useReminderOffset';
import { useSessionChange } from '../../../components/sessions/useSessionChange';
import { Chip, ChipGroup, Column } from '../../../components/ui';
import { services } from '../../../services';
import { showToast } from '../../../services/toasts';
import { serverNow } from '../../../store/clock';

export function MyReminder({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const { id, startAt } = session;
  const offset = useReminderOffset(session);
  const change = useSessionChange(async (minutes: ReminderOffset) => {
    const changed = await services().api.setReminder({ id, minutes });
    const moment = reminderMoment(startAt, minutes, serverNow());
    if (moment && differenceInMinutes(startAt, moment) < minutes) {
      showToast({
        tone: 'done',
        text: 'That moment has passed, so the next shorter one applies.',
      });
    }
    return changed;
  });
  if (!offset) return null;

  return (
    <Column gap="sm">
      <ChipGroup role="radiogroup" label="Remind me before">
        {REMINDER_OFFSETS.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={OFFSET_NAMES[minutes]}
            selected={minutes === offset}
            disabled={change.busy}
            onPress={() => change.run(minutes)}
          />
        ))}
      </ChipGroup>
      <NotificationsAsk aside />
    </Column>
  );
}
