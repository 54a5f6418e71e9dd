import type { ReactElement } from 'react';
import type { ReportFile } from '@repfellow/contract';

import { AppText, Column, Panel, SectionName } from '../../../components/ui';
import { showStamp } from '../wording';

export function KeptMessages({ report }: { report: ReportFile }): ReactElement {
  const { messages, target, reporterName } = report;
  return (
    <>
      <SectionName>Their last messages</SectionName>
      <Panel>
        {messages.length === 0 && (
          <AppText color="muted">They had not written to each other.</AppText>
        )}
        {messages.map(({ id, senderId, type, text, sentAt }) => {
          const byTarget = senderId === target.id;
          return (
            <Column key={id}>
              <AppText variant="caption" color={byTarget ? 'onTint' : 'muted'}>
                {byTarget ? target.displayName : reporterName} ·{' '}
                {showStamp(sentAt)}
              </AppText>
              <AppText selectable color={type === 'text' ? 'text' : 'muted'}>
                {text}
              </AppText>
            </Column>
          );
        })}
      </Panel>
    </>
  );
}
