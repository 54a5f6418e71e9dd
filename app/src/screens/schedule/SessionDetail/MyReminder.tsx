import type { ReactElement } from 'react';
import {
  REMINDER_OFFSETS,
  type ReminderOffset,
  type Session,
} from '@repfellow/contract';

import {
  OFFSET_NAMES,
  useReminderOffset,
} from '../../../components/sessions/useReminderOffset';
import { useSessionChange } from '../../../components/sessions/useSessionChange';
import { AppText, Chip, Column, Row } from '../../../components/ui';
import { services } from '../../../services';

const TITLE = 'Remind me before';

export function MyReminder({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const { id } = session;
  const offset = useReminderOffset(session);
  const change = useSessionChange((minutes: ReminderOffset) =>
    services().api.setReminder({ id, minutes })
  );
  if (!offset) return null;

  return (
    <Column gap="sm">
      <AppText variant="strong">{TITLE}</AppText>
      <Row wrap role="radiogroup" aria-label={TITLE}>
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
      </Row>
    </Column>
  );
}
