import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { BlankSlate, PillButton } from '../ui';
import { Screen } from './Screen';

export function CrashNotice({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen
      footer={
        <PillButton label="Back to Repfellow" onPress={resetErrorBoundary} />
      }
    >
      <BlankSlate
        icon="bandage-outline"
        title="That screen ran into a problem"
        body="Your account and your unsent messages are safe."
      />
    </Screen>
  );
}
