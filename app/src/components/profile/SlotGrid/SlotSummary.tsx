import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_PARTS, type Slot } from '@repfellow/contract';

import { corners, palette } from '../../../theme';
import { inWords, PART_NAMES, WEEKDAY_NAMES } from '../../../utils/words';
import { AppText, Column, Icon, Panel, Row } from '../../ui';
import { hasSlots, slotName } from './slots';

const CELL_HEIGHT = 28;

interface Props {
  slots: Slot[];
  shared: Slot[];
}

export function SlotSummary({ slots, shared }: Props): ReactElement {
  const spoken = [`Trains ${inWords(slots.map(slotName))}.`];
  if (shared.length > 0)
    spoken.push(`You are both free ${inWords(shared.map(slotName))}.`);

  function cell(slot: Slot): ReactElement {
    const isShared = hasSlots(shared, [slot]);
    const isTheirs = !isShared && hasSlots(slots, [slot]);
    return (
      <View
        key={slot.part}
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
    <Panel accessible role="img" aria-label={spoken.join(' ')}>
      <Row gap="xs" style={styles.grid}>
        <Column gap="xs">
          {DAY_PARTS.map((part) => (
            <Row key={part} style={styles.part}>
              <AppText tight variant="caption" color="muted">
                {PART_NAMES[part]}
              </AppText>
            </Row>
          ))}
        </Column>
        {WEEKDAY_NAMES.map((day, weekday) => (
          <Column key={day} gap="xs" grow>
            <AppText tight variant="caption" color="muted" center>
              {day[0]}
            </AppText>
            {DAY_PARTS.map((part) => cell({ weekday, part }))}
          </Column>
        ))}
      </Row>
      {shared.length > 0 && (
        <AppText variant="caption" color="muted">
          Ticked: you are both free
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-end' },
  part: { height: CELL_HEIGHT },
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.sm,
    backgroundColor: palette.raised,
  },
  theirs: { backgroundColor: palette.tint },
  shared: { backgroundColor: palette.accent },
});
