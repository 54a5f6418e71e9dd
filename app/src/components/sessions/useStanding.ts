import { type Session, type Standing, standingOf } from '@repfellow/contract';

import { useFromNow } from '../../store/clock';
import { useMe } from '../../store/me';

/** Where a session stands for me. It follows the clock on an open screen. */
export function useStanding(session: Session): Standing {
  const { id } = useMe();
  return useFromNow((now) => standingOf(session, id, now));
}
