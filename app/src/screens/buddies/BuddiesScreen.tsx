import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../../components/layout';

export function BuddiesScreen(): ReactElement {
  return <Screen header={<TabTitle title="Buddies" />}>{null}</Screen>;
}
