import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function RewardsScreen(): ReactElement {
  return <Screen header={<TopBar title="Rewards" />}>{null}</Screen>;
}
