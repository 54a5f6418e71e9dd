import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { badgesAt } from '@repfellow/contract';

import { AppText, Icon, Panel, Row } from '../../../components/ui';
import { space } from '../../../theme';

const EMBLEMS = ['ribbon', 'medal', 'trophy'] as const;

export function BadgeShelf({ points }: { points: number }): ReactElement {
  return (
    <Row style={styles.shelf}>
      {badgesAt(points).map(({ threshold, earned }, rank) => {
        const emblem = EMBLEMS[rank] ?? 'trophy';
        const state = earned ? 'Earned' : 'Locked';
        return (
          <Panel
            key={threshold}
            accessible
            role="img"
            aria-label={`Badge for ${threshold} points: ${state}`}
            style={styles.badge}
          >
            <Icon
              name={earned ? emblem : `${emblem}-outline`}
              size={36}
              color={earned ? 'accent' : 'muted'}
            />
            <AppText tight variant="strong">
              {threshold}
            </AppText>
            <AppText tight variant="caption" color="muted">
              {state}
            </AppText>
          </Panel>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  shelf: { alignItems: 'stretch' },
  badge: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
