import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function BlockedMembersScreen(): ReactElement {
  return <Screen header={<TopBar title="BlockedMembers" />}>{null}</Screen>;
}
