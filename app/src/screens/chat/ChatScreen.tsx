import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function ChatScreen(): ReactElement {
  return <Screen header={<TopBar title="Chat" />}>{null}</Screen>;
}
