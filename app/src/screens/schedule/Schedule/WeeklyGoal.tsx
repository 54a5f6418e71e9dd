import type { ReactElement } from 'react';
import { POINTS, WEEKLY_GOAL } from '@repfellow/contract';

import { AppText, Icon, Panel, Row, StepBar } from '../../../components/ui';

export function WeeklyGoal({ completed }: { completed: number }): ReactElement {
  const reached = completed >= WEEKLY_GOAL;
  return (
    <Panel>
      <Row wrap apart gap="xs">
        <AppText>
          {reached ? completed : `${completed} of ${WEEKLY_GOAL}`} sessions this
          week
        </AppText>
        <Row gap="xs">
          {reached && <Icon name="checkmark-circle" size={16} color="good" />}
          <AppText variant="badge" color={reached ? 'good' : 'accent'}>
            +{POINTS.streak_week} points
          </AppText>
        </Row>
      </Row>
      <StepBar
        label="Sessions completed this week"
        filled={completed}
        total={WEEKLY_GOAL}
      />
    </Panel>
  );
}
