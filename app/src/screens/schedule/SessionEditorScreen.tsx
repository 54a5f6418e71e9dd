import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function SessionEditorScreen(): ReactElement {
  return <Screen header={<TopBar title="SessionEditor" />}>{null}</Screen>;
}
