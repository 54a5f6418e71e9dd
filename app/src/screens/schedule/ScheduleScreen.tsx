import type { ReactElement } from 'react';

import { Screen, TabTitle } from '../../components/layout';

export function ScheduleScreen(): ReactElement {
  return <Screen header={<TabTitle title="Schedule" />}>{null}</Screen>;
}
