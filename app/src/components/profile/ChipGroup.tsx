import type { ReactElement, ReactNode } from 'react';

import { AppText, Column, FieldProblem, Row } from '../ui';

interface Props {
  label: string;
  role?: 'group' | 'radiogroup';
  /** Stands opposite the label, such as a counter. */
  note?: string;
  error?: string;
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = 'group',
  note,
  error,
  children,
}: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="strong" grow>
          {label}
        </AppText>
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      </Row>
      <Row wrap role={role} aria-label={label}>
        {children}
      </Row>
      <FieldProblem message={error} />
    </Column>
  );
}
