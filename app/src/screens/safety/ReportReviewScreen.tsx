import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';
import { ListRow, Loadable, Panel, SectionName } from '../../components/ui';
import type { MemberScreenProps } from '../../navigation/routes';
import { useReportFile } from '../../store/safety';
import { counted } from '../../utils/words';
import { KeptMessages } from './ReportReview/KeptMessages';
import { ReportedProfile } from './ReportReview/ReportedProfile';
import { VerdictButtons } from './ReportReview/VerdictButtons';
import { ReportSummary } from './ReportSummary';
import { describeStep, showStamp } from './wording';

export function ReportReviewScreen({
  route,
  navigation,
}: MemberScreenProps<'ReportReview'>): ReactElement {
  const query = useReportFile(route.params.reportId);
  return (
    <Screen
      header={<TopBar title="Review" />}
      footer={
        query.data && (
          <VerdictButtons
            report={query.data}
            onDecided={() => navigation.popTo('Moderation')}
          />
        )
      }
    >
      <Loadable query={query}>
        {(report) => (
          <>
            <ReportSummary report={report} />
            <ReportedProfile report={report} />
            <KeptMessages report={report} />
            <SectionName>History</SectionName>
            <Panel rows>
              <ListRow
                icon="flag-outline"
                title={`Open reports from ${counted(report.openReporters, 'member')}`}
              />
              {report.history.map((step) => (
                <ListRow
                  key={step.id}
                  icon="shield-outline"
                  title={describeStep(step)}
                  detail={showStamp(step.createdAt)}
                />
              ))}
            </Panel>
          </>
        )}
      </Loadable>
    </Screen>
  );
}
