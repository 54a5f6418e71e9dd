import type { ReactElement, ReactNode } from 'react';

import { AppText, Column, FieldProblem, PillButton } from '../ui';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

export interface StepFrameProps {
  header?: ReactNode;
  title: string;
  lead: string;
  action: { label: string; run: () => void; busy?: boolean };
  /** Shown by the button, since the field itself may be scrolled out of sight. */
  problem?: string;
  children?: ReactNode;
}

/** A screen that asks for one thing: a step of signing in, or of the profile. */
export function StepFrame({
  header = <TopBar />,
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
        <AppText color="muted">{lead}</AppText>
      </Column>
      {children}
    </Screen>
  );
}
