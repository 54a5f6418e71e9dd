import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function ReportScreen(): ReactElement {
  return <Screen header={<TopBar title="Report" />}>{null}</Screen>;
}
