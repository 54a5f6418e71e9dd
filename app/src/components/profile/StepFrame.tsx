import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../layout';
import { AppText, Column, FieldProblem, PillButton } from '../ui';

export interface StepFrameProps {
  header: ReactNode;
  title: string;
  lead: string;
  action: { label: string; run: () => void; busy?: boolean };
  /** Shown by the button, since the field itself may be scrolled out of sight. */
  problem?: string;
  children?: ReactNode;
}

/** The frame of each onboarding step, and of the same step when it is edited later. */
export function StepFrame({
  header,
  title,
  lead,
  action,
  problem,
  children,
}: StepFrameProps): ReactElement {
  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldProblem message={problem} />
          <PillButton
            label={action.label}
            busy={action.busy}
            onPress={action.run}
          />
        </>
      }
    >
      <Column gap="sm">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {lead}
        </AppText>
      </Column>
      {children}
    </Screen>
  );
}
