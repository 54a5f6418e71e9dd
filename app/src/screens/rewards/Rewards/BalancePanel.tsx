import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { badgesAt } from '@repfellow/contract';

import { AppText, Panel, StepBar } from '../../../components/ui';
import { space } from '../../../theme';

const STEPS = 10;

export function BalancePanel({ points }: { points: number }): ReactElement {
  const next = badgesAt(points).find((badge) => !badge.earned)?.threshold;

  return (
    <Panel style={styles.panel}>
      <AppText variant="hero" center>
        {points.toLocaleString()}
      </AppText>
      <AppText variant="small" color="muted" center>
        points ·{' '}
        {next
          ? `${next - points} more to your next badge`
          : 'every badge earned'}
      </AppText>
      <StepBar
        label="Progress to your next badge"
        filled={next ? Math.floor((points * STEPS) / next) : STEPS}
        total={STEPS}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg },
});
