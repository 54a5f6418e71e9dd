import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corners, palette, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one of several, `button` for an action. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  ...rest
}: Props): ReactElement {
  const ink = selected ? 'onTint' : 'text';
  // The tick says "selected" without relying on colour.
  const glyph = icon ?? (selected ? 'checkmark' : undefined);
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
      {...rest}
    >
      {glyph && <Icon name={glyph} size={16} color={ink} />}
      <AppText variant="small" color={ink}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: corners.xl,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tint },
});
