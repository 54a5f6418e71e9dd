import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Gym, pinOf } from '@repfellow/contract';

import { services } from '../../services';
import { colors, radius, spacing, TOUCH_SIZE } from '../../theme';
import { AppText, Column, Icon, Panel, Row } from '../ui';
import { whereGymIs } from './describe';
import { GymDataCredit } from './GymDataCredit';

/** A gym's name and address, with its map where there is a pin and a map key. */
export function GymCard({ gym }: { gym: Gym }): ReactElement {
  const { GymMap } = services();
  const pin = pinOf(gym);

  return (
    <Panel>
      <Row gap="md">
        <View style={styles.disc}>
          <Icon name="location" color="onTint" />
        </View>
        <Column grow>
          <AppText variant="strong">{gym.name}</AppText>
          <AppText selectable variant="small" color="muted">
            {whereGymIs(gym)}
          </AppText>
        </Column>
      </Row>
      {GymMap && pin && (
        <View style={styles.map}>
          <GymMap
            key={gym.id}
            label={`Map of ${gym.name}`}
            center={pin}
            pin={pin}
          />
        </View>
      )}
      <GymDataCredit gyms={[gym]} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  map: {
    height: 150,
    marginTop: spacing.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
