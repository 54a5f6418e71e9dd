import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function SettingsScreen(): ReactElement {
  return <Screen header={<TopBar title="Settings" />}>{null}</Screen>;
}
