import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Gym, pinOf } from '@repfellow/contract';

import { services } from '../../services';
import { corners, space } from '../../theme';
import { AppText, Column, IconDisc, Panel, Row } from '../ui';
import { whereGymIs } from './describe';
import { GymDataCredit } from './GymDataCredit';

/** A gym's name and address, with its map where there is a pin and a map key. */
export function GymCard({ gym }: { gym: Gym }): ReactElement {
  const { GymMap } = services();
  const pin = pinOf(gym);

  return (
    <Panel>
      <Row gap="md">
        <IconDisc icon="location" />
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
  map: {
    height: 150,
    marginTop: space.xs,
    borderRadius: corners.md,
    overflow: 'hidden',
  },
});
