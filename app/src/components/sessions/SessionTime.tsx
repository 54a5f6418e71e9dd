import type { ReactElement } from 'react';
import type { Session } from '@repfellow/contract';

import { useFromNow } from '../../store/clock';
import { showSeries, showSpan, zoneNote } from '../../utils/sessionTimes';
import { FactLine } from '../ui';

export function SessionTime({ session }: { session: Session }): ReactElement {
  const series = useFromNow((now) => showSeries(session, now));
  return (
    <>
      <FactLine
        icon="calendar-outline"
        text={showSpan(session)}
        detail={zoneNote(session.startAt, session)}
      />
      {!!series && <FactLine icon="repeat" text={series} />}
    </>
  );
}
