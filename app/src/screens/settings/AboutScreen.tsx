import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function AboutScreen(): ReactElement {
  return <Screen header={<TopBar title="About" />}>{null}</Screen>;
}
