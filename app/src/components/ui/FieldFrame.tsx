import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corners, palette } from '../../theme';
import { AppText } from './AppText';
import { FieldProblem } from './FieldProblem';
import { Column, Row } from './Flex';

interface Props {
  label?: string;
  /** Stands opposite the label, such as a counter. */
  note?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A field's label above it, and its error or else its hint below. */
export function FieldFrame({
  label,
  note,
  hint,
  error,
  children,
}: Props): ReactElement {
  return (
    <Column gap="sm">
      {!!label && (
        <Row wrap apart>
          <AppText variant="strong">{label}</AppText>
          {!!note && (
            <AppText variant="small" color="muted">
              {note}
            </AppText>
          )}
        </Row>
      )}
      {children}
      <FieldProblem message={error} />
      {!!hint && !error && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export const fieldBox = StyleSheet.create({
  plain: {
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
});
