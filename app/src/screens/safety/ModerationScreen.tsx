import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function ModerationScreen(): ReactElement {
  return <Screen header={<TopBar title="Moderation" />}>{null}</Screen>;
}
