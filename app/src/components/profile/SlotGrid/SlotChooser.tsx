import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DAY_PARTS, type Slot } from '@repfellow/contract';

import { corners, palette, space, TOUCH_SIZE } from '../../../theme';
import { PART_NAMES, WEEKDAY_NAMES } from '../../../utils/words';
import { AppText, Column, Icon, Panel, Tappable } from '../../ui';
import { hasSlots, slotName, toggleSlots } from './slots';

const SEVEN_COLUMNS_WIDTH = 7 * TOUCH_SIZE + 2 * space.sm;

interface Props {
  slots: Slot[];
  onChange: (slots: Slot[]) => void;
}

export function SlotChooser(choice: Props): ReactElement {
  // A guess until the card is measured, so that a phone draws it only once.
  const [width, setWidth] = useState(
    useWindowDimensions().width - 2 * space.md
  );
  return (
    <Panel
      style={styles.card}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width >= SEVEN_COLUMNS_WIDTH ? (
        <DaysAcross {...choice} />
      ) : (
        <DaysDown {...choice} />
      )}
    </Panel>
  );
}

function DaysAcross(choice: Props): ReactElement {
  return (
    <Column gap="sm">
      {DAY_PARTS.map((part) => (
        <Column key={part}>
          <AppText variant="small" color="muted" style={styles.heading}>
            {PART_NAMES[part]}
          </AppText>
          <View style={styles.line}>
            {WEEKDAY_NAMES.map((day, weekday) => (
              <SlotBox
                key={day}
                slot={{ weekday, part }}
                caption={day.slice(0, 3)}
                {...choice}
              />
            ))}
          </View>
        </Column>
      ))}
    </Column>
  );
}

function DaysDown(choice: Props): ReactElement {
  return (
    <Column>
      {WEEKDAY_NAMES.map((day, weekday) => (
        <View key={day} style={styles.line}>
          <AppText
            variant="small"
            color="muted"
            tight
            style={[styles.heading, styles.day]}
          >
            {day.slice(0, 3)}
          </AppText>
          {DAY_PARTS.map((part) => (
            <SlotBox
              key={part}
              slot={{ weekday, part }}
              caption={PART_NAMES[part]}
              {...choice}
            />
          ))}
        </View>
      ))}
    </Column>
  );
}

function SlotBox({
  slot,
  caption,
  slots,
  onChange,
}: Props & { slot: Slot; caption: string }): ReactElement {
  const ticked = hasSlots(slots, [slot]);
  return (
    <Tappable
      role="checkbox"
      aria-label={slotName(slot)}
      aria-checked={ticked}
      onPress={() => onChange(toggleSlots(slots, [slot]))}
      style={styles.target}
    >
      <View style={[styles.box, ticked && styles.ticked]}>
        {ticked && <Icon name="checkmark" size={16} color="onAccent" />}
        <AppText
          variant={ticked ? 'badge' : 'caption'}
          color={ticked ? 'onAccent' : 'muted'}
          tight
        >
          {caption}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  heading: { padding: space.xs },
  day: { width: 56 },
  line: { flexDirection: 'row', alignItems: 'center' },
  // The gap between boxes is inside the target, so no tap falls between two.
  target: { flex: 1, padding: 2 },
  box: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.sm,
    backgroundColor: palette.raised,
  },
  ticked: { backgroundColor: palette.accent },
});
