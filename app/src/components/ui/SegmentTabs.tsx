import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, palette, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentTabs<Value extends string>({
  labels,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {(Object.keys(labels) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText
            variant={option === value ? 'strong' : 'body'}
            color={option === value ? 'text' : 'muted'}
            center
            tight
          >
            {labels[option]}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corners.xl,
    backgroundColor: palette.card,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corners.xl,
  },
  selected: { backgroundColor: palette.line },
});
