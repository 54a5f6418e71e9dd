import type { ReactElement } from 'react';
import type { Gym } from '@repfellow/contract';

import { AppText } from '../ui';

export function GymDataCredit({ gyms }: { gyms: Gym[] }): ReactElement | null {
  if (!gyms.some((gym) => gym.imported)) return null;
  return (
    <AppText variant="caption" color="muted" center>
      Gym data © OpenStreetMap contributors
    </AppText>
  );
}
