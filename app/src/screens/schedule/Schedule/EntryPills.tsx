import type { ReactElement } from 'react';
import type { Session } from '@repfellow/contract';

import {
  OFFSET_NAMES,
  useReminderOffset,
} from '../../../components/sessions/useReminderOffset';
import { useStanding } from '../../../components/sessions/useStanding';
import { InfoPill, Row } from '../../../components/ui';
import { useFromNow } from '../../../store/clock';
import { showSeries, showSeriesWeek } from '../../../utils/sessionTimes';

interface Props {
  session: Session;
  answerable?: boolean;
}

export function EntryPills({
  session,
  answerable,
}: Props): ReactElement | null {
  const standing = useStanding(session);
  const offset = useReminderOffset(session);
  const series = useFromNow((now) =>
    answerable ? showSeries(session, now) : showSeriesWeek(session)
  );
  // An answerable entry shows the new time in full.
  const moving = !answerable && standing.startsWith('move_');
  if (!offset && !moving && !series) return null;

  return (
    <Row wrap gap="xs">
      {offset && (
        <InfoPill
          icon="notifications-outline"
          label={`${OFFSET_NAMES[offset]} before`}
        />
      )}
      {!!series && <InfoPill icon="repeat" label={series} />}
      {moving && (
        <InfoPill tone="waiting" icon="time-outline" label="May move" />
      )}
    </Row>
  );
}
