import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ALL_SLOTS, DAY_PARTS, type Slot } from '@repfellow/contract';

import { colors, radius, spacing } from '../../../theme';
import { inWords, PART_NAMES, WEEKDAY_NAMES } from '../../../utils/words';
import { AppText, Icon, Panel, Row } from '../../ui';
import { hasSlots, slotName } from './slots';

const LABEL_WIDTH = 54;

interface Props {
  slots: Slot[];
  shared: Slot[];
}

export function SlotSummary({ slots, shared }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const label = { width: LABEL_WIDTH * Math.min(fontScale, 2) };
  const spoken = [`Trains ${inWords(slots.map(slotName))}.`];
  if (shared.length > 0)
    spoken.push(`You are both free ${inWords(shared.map(slotName))}.`);

  function cell(slot: Slot): ReactElement {
    const isShared = hasSlots(shared, [slot]);
    const isTheirs = !isShared && hasSlots(slots, [slot]);
    return (
      <View
        key={slot.weekday}
        style={[
          styles.cell,
          isTheirs && styles.theirs,
          isShared && styles.shared,
        ]}
      >
        {isShared && <Icon name="checkmark" size={16} color="onAccent" />}
        {isTheirs && <Icon name="ellipse" size={8} color="onTint" />}
      </View>
    );
  }

  return (
    <Panel
      accessible
      role="img"
      aria-label={spoken.join(' ')}
      style={styles.grid}
    >
      <Row gap="xs">
        <View style={label} />
        {WEEKDAY_NAMES.map((day) => (
          <AppText key={day} variant="caption" color="muted" center grow>
            {day[0]}
          </AppText>
        ))}
      </Row>
      {DAY_PARTS.map((part) => (
        <Row key={part} gap="xs">
          <AppText variant="caption" color="muted" style={label}>
            {PART_NAMES[part]}
          </AppText>
          {ALL_SLOTS.filter((slot) => slot.part === part).map(cell)}
        </Row>
      ))}
      {shared.length > 0 && (
        <AppText variant="caption" color="muted" style={styles.key}>
          Ticked: you are both free
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  cell: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  theirs: { backgroundColor: colors.tint },
  shared: { backgroundColor: colors.accent },
  key: { marginTop: spacing.xs },
});
