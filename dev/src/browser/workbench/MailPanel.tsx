import type { ReactElement } from 'react';
import { AppText, Panel, Row } from '@repfellow/app/src/components/ui';

import { latestMail } from './devCalls';
import { usePolling } from './usePolling';

export function MailPanel(): ReactElement {
  const mails = usePolling(latestMail) ?? [];
  return (
    <Panel>
      <AppText variant="strong">Mailed codes</AppText>
      {mails.length === 0 && (
        <AppText variant="small" color="muted">
          Sign up, and the code shows here.
        </AppText>
      )}
      {mails.map(({ to, subject, text }, position) => (
        <Row key={position}>
          <AppText variant="small" color="muted" grow numberOfLines={1}>
            {to}
          </AppText>
          <AppText variant="strong" color="accent" selectable>
            {text.match(/\d{6}/)?.[0] ?? subject}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}
