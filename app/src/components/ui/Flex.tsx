import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the rest of its parent. */
  grow?: boolean;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes its children to its ends. */
  apart?: boolean;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  apart,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap] },
        wrap && styles.wrap,
        apart && styles.apart,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

interface ColumnProps extends Props {
  /** Grows, and in a row that wraps takes a line of its own before its text gets cramped. */
  roomy?: boolean;
}

export function Column({
  gap,
  grow,
  roomy,
  style,
  ...rest
}: ColumnProps): ReactElement {
  return (
    <View
      style={[
        gap && { gap: space[gap] },
        grow && styles.grow,
        roomy && styles.roomy,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  apart: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  roomy: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
