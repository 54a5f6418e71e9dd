import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { BlankSlate, PagedList, Tappable } from '../../../components/ui';
import { useOpenReports } from '../../../store/safety';
import { ReportSummary } from '../ReportSummary';

export function ReportQueue(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useOpenReports()}
      keyOf={({ id }) => id}
      renderItem={(report) => (
        <Tappable
          onPress={() =>
            navigation.navigate('ReportReview', { reportId: report.id })
          }
        >
          <ReportSummary report={report} brief />
        </Tappable>
      )}
      empty={
        <BlankSlate
          icon="shield-checkmark-outline"
          title="No open reports"
          body="New ones appear here as members send them."
        />
      }
    />
  );
}
