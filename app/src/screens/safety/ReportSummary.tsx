import type { ReactElement } from 'react';
import type { QueuedReport } from '@repfellow/contract';

import { Portrait } from '../../components/people/Portrait';
import {
  AppText,
  Column,
  Icon,
  InfoPill,
  Panel,
  Row,
} from '../../components/ui';
import { REASON_NAMES, showStamp } from './wording';

const STANDINGS = {
  active: null,
  hidden: { label: 'Hidden', tone: 'waiting', icon: 'eye-off' },
  suspended: { label: 'Suspended', tone: 'error', icon: 'ban' },
  deleted: { label: 'Account deleted', icon: 'trash' },
} as const;

interface Props {
  report: QueuedReport;
  /** As a card that opens the whole report. */
  brief?: boolean;
}

export function ReportSummary({ report, brief }: Props): ReactElement {
  const standing = STANDINGS[report.target.status];
  return (
    <Panel>
      <Row gap="md">
        <Portrait person={report.target} />
        <Column gap="xs" grow>
          <AppText tight variant="strong">
            {report.target.displayName}
          </AppText>
          <Row gap="xs" wrap>
            <InfoPill
              tone="tint"
              icon="flag"
              label={REASON_NAMES[report.reason]}
            />
            {standing && <InfoPill {...standing} />}
          </Row>
        </Column>
        {brief && <Icon name="chevron-forward" color="muted" />}
      </Row>
      {!!report.text && (
        <AppText numberOfLines={brief ? 2 : undefined}>{report.text}</AppText>
      )}
      <AppText variant="small" color="muted">
        From {report.reporterName} · {showStamp(report.createdAt)}
      </AppText>
    </Panel>
  );
}
