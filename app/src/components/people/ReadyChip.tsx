import type { ReactElement } from 'react';

import { useIsAhead } from '../../store/clock';
import { InfoPill } from '../ui';

/** Goes at the member's midnight, on an open screen too. */
export function ReadyChip({
  until,
}: {
  until: string | null;
}): ReactElement | null {
  return useIsAhead(until) ? (
    <InfoPill tone="ready" icon="flash" label="Ready Today" />
  ) : null;
}
