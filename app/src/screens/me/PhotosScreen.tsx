import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function PhotosScreen(): ReactElement {
  return <Screen header={<TopBar title="Photos" />}>{null}</Screen>;
}
