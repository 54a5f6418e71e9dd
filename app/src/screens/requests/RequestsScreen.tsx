import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS, type RequestBox } from '@repfellow/contract';

import { Screen, TabTitle } from '../../components/layout';
import { FindPartnersButton } from '../../components/people/FindPartnersButton';
import { BlankSlate, PagedList, SegmentTabs } from '../../components/ui';
import { useRequests } from '../../store/requests';
import { space } from '../../theme';
import { RequestCard } from './Requests/RequestCard';

const BOXES = { incoming: 'Incoming', sent: 'Sent' };

const EMPTY = {
  incoming: {
    icon: 'mail-open-outline',
    title: 'No requests right now',
    body: 'When someone wants to train with you, it shows here. Or make the first move.',
  },
  sent: {
    icon: 'paper-plane-outline',
    title: 'Nothing waits for an answer',
    body: `A request that you send stays here until it’s answered, for up to ${LIMITS.requestDays} days.`,
  },
} as const;

export function RequestsScreen(): ReactElement {
  const [box, setBox] = useState<RequestBox>('incoming');
  const requests = useRequests(box);

  return (
    <Screen scroll={false} header={<TabTitle title="Requests" />}>
      <View style={styles.boxes}>
        <SegmentTabs labels={BOXES} value={box} onChange={setBox} />
      </View>
      <PagedList
        key={box}
        query={requests}
        keyOf={({ id }) => id}
        // The key keeps a recycled card from showing another's progress.
        renderItem={(request) => (
          <RequestCard key={request.id} request={request} box={box} />
        )}
        empty={
          <BlankSlate {...EMPTY[box]}>
            <FindPartnersButton />
          </BlankSlate>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  boxes: { paddingHorizontal: space.md, paddingBottom: space.md },
});
