import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../../components/layout';

export function MeScreen(): ReactElement {
  return <Screen header={<TabTitle title="Me" />}>{null}</Screen>;
}
