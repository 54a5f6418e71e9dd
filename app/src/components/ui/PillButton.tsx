import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corners, palette, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  main: { fill: palette.accent, ink: 'onAccent' },
  plain: { fill: palette.raised, ink: 'text' },
  danger: { fill: palette.errorTint, ink: 'error' },
  link: { fill: 'transparent', ink: 'accent' },
} as const;

interface Props extends Pick<
  TappableProps,
  'disabled' | 'style' | 'aria-label'
> {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Shares its row with its neighbours. */
  grow?: boolean;
}

export function PillButton({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        { backgroundColor: fill },
        kind === 'link' && styles.link,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText variant="button" color={ink} center>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.xl,
  },
  link: { minHeight: TOUCH_SIZE, paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
});
