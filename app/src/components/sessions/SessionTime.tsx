import type { ReactElement } from 'react';
import type { Session } from '@repfellow/contract';

import { showSeries, showSpan, zoneNote } from '../../utils/sessionTimes';
import { FactLine } from './FactLine';

export function SessionTime({ session }: { session: Session }): ReactElement {
  const series = showSeries(session);
  return (
    <>
      <FactLine
        icon="calendar-outline"
        text={showSpan(session)}
        detail={zoneNote(session.startAt, session)}
      />
      {series && <FactLine icon="repeat" text={series} />}
    </>
  );
}
