import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corners, palette, space } from '../../theme';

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
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.lg,
    backgroundColor: palette.card,
  },
  rows: { gap: 0, paddingVertical: space.xs },
});
