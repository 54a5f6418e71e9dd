import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function MemberProfileScreen(): ReactElement {
  return <Screen header={<TopBar title="MemberProfile" />}>{null}</Screen>;
}
