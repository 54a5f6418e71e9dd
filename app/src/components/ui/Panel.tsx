import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '../../theme';

interface Props extends ViewProps {
  /** For a stack of `ListRow`s, which bring their own height. */
  rows?: boolean;
}

/** The rounded card that groups content. */
export function Panel({ rows, style, ...rest }: Props): ReactElement {
  return <View style={[styles.panel, rows && styles.rows, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  rows: { gap: 0, paddingVertical: spacing.xs },
});
