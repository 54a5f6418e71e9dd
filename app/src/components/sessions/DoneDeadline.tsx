import type { ReactElement } from 'react';
import type { Session, Standing } from '@repfellow/contract';

import { useMe } from '../../store/me';
import { showStart } from '../../utils/sessionTimes';
import { AppText } from '../ui';
import { useStanding } from './useStanding';

function noteOn(
  { partner, doneBy, doneDeadline }: Session,
  standing: Standing,
  myId: string
): string | undefined {
  const deadline = doneDeadline && showStart(doneDeadline);
  if (standing === 'needs_my_done' && deadline)
    return `${partner.displayName} marked it Done. Do the same by ${deadline} to make it count.`;
  if (standing === 'needs_their_done')
    return `It counts once ${partner.displayName} marks it Done too, or on ${deadline} at the latest.`;
  if (standing === 'completed' && !doneBy.includes(myId))
    return 'You didn’t mark it Done in time, so it earned no points.';
  return undefined;
}

/** The deadline for the second Done, and what came of missing it. */
export function DoneDeadline({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const note = noteOn(session, useStanding(session), useMe().id);
  return note ? (
    <AppText variant="small" color="muted">
      {note}
    </AppText>
  ) : null;
}
