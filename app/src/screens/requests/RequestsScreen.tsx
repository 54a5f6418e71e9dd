import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../../components/layout';

export function RequestsScreen(): ReactElement {
  return <Screen header={<TabTitle title="Requests" />}>{null}</Screen>;
}
