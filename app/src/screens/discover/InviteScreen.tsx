import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function InviteScreen(): ReactElement {
  return <Screen header={<TopBar title="Invite" />}>{null}</Screen>;
}
