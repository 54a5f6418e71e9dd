import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../../components/layout';

export function OnboardingFlow(): ReactElement {
  return <Screen header={<TabTitle title="Step 1 of 4" />}>{null}</Screen>;
}
