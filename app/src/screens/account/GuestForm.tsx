import type { ReactElement, ReactNode } from 'react';

import { Screen, TopBar } from '../../components/layout';
import { AppText, Column, PillButton } from '../../components/ui';
import type { Attempt } from '../../hooks/useAttempt';

interface Props {
  title: string;
  intro: string;
  action: string;
  submit: Attempt;
  children: ReactNode;
}

export function GuestForm({
  title,
  intro,
  action,
  submit,
  children,
}: Props): ReactElement {
  return (
    <Screen
      header={<TopBar />}
      footer={
        <PillButton label={action} busy={submit.busy} onPress={submit.run} />
      }
    >
      <Column gap="sm">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="muted">{intro}</AppText>
      </Column>
      {children}
    </Screen>
  );
}
