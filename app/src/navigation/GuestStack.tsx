import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../components/layout';

export function GuestStack(): ReactElement {
  return <Screen header={<TabTitle title="Repfellow" />}>{null}</Screen>;
}
