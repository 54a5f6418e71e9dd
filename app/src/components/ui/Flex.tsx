import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Column({ gap, grow, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[gap && { gap: spacing[gap] }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
