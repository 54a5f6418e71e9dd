import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, palette } from '../../theme';
import { Row } from './Flex';

interface Props {
  label: string;
  filled: number;
  total: number;
}

export function StepBar({ label, filled, total }: Props): ReactElement {
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(filled, total)}
    >
      {Array.from({ length: total }, (_, step) => (
        <View
          key={step}
          style={[styles.step, step < filled && styles.filled]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    height: 5,
    borderRadius: corners.pill,
    backgroundColor: palette.line,
  },
  filled: { backgroundColor: palette.accent },
});
