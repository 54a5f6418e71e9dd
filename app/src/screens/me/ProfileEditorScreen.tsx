import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function ProfileEditorScreen(): ReactElement {
  return <Screen header={<TopBar title="ProfileEditor" />}>{null}</Screen>;
}
