import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';

export function ReportReviewScreen(): ReactElement {
  return <Screen header={<TopBar title="ReportReview" />}>{null}</Screen>;
}
