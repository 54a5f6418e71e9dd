import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../../components/layout';

export function DiscoverScreen(): ReactElement {
  return <Screen header={<TabTitle title="Discover" />}>{null}</Screen>;
}
