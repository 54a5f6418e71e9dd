import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, palette, TOUCH_SIZE } from '../../theme';
import { CountDot } from './CountDot';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  /** Read out in place of the icon and the count. */
  label: string;
  onPress: () => void;
  accent?: boolean;
  disabled?: boolean;
  count?: number;
}

export function RoundButton({
  icon,
  label,
  onPress,
  accent,
  disabled,
  count = 0,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.circle, accent && styles.accent]}
    >
      <Icon name={icon} size={22} color={accent ? 'onAccent' : 'text'} />
      <View style={styles.corner}>
        <CountDot count={count} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: palette.card,
  },
  accent: { backgroundColor: palette.accent },
  corner: { position: 'absolute', top: -2, right: -2 },
});
