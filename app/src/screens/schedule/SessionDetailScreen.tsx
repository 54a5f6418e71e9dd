import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function SessionDetailScreen(): ReactElement {
  return <Screen header={<TopBar title="SessionDetail" />}>{null}</Screen>;
}
