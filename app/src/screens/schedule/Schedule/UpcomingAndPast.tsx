import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Session } from '@repfellow/contract';

import { DoneButton } from '../../../components/sessions/DoneButton';
import { RenewButton } from '../../../components/sessions/RepeatButtons';
import {
  BlankSlate,
  Column,
  PagedList,
  PillButton,
  SegmentTabs,
} from '../../../components/ui';
import { useSessionList, useWaitingForMe } from '../../../store/sessions';
import { space } from '../../../theme';
import { dayOf } from '../../../utils/sessionTimes';
import { AgendaEntry } from './AgendaEntry';
import { DayName } from './DayName';
import { WaitingForMe } from './WaitingForMe';

const TABS = { upcoming: 'Upcoming', past: 'Past' };
const EMPTY = {
  upcoming: {
    icon: 'calendar-outline',
    title: 'Nothing planned yet',
    body: 'Pick a buddy, and we’ll suggest times when you are both free.',
  },
  past: {
    icon: 'barbell-outline',
    title: 'No past sessions',
    body: 'Workouts show here once they are over.',
  },
} as const;

interface Props {
  /** Scrolls away with the list. */
  above: ReactNode;
  onPlan: () => void;
}

export function UpcomingAndPast({ above, onPlan }: Props): ReactElement {
  const [when, setWhen] = useState<keyof typeof TABS>('upcoming');
  // Both load, so that the other tab opens at once and is saved for offline.
  const lists = {
    upcoming: useSessionList('upcoming'),
    past: useSessionList('past'),
  };
  const waiting = useWaitingForMe();

  // One answer covers all the weeks of a proposed series.
  const isShownAbove = ({ id, seriesId, status }: Session): boolean =>
    when === 'upcoming' &&
    waiting.some(
      (one) =>
        one.id === id ||
        (status === 'proposed' && !!seriesId && one.seriesId === seriesId)
    );

  function entry(session: Session, previous?: Session): ReactElement {
    if (when === 'past') {
      return (
        <AgendaEntry session={session} dated>
          <DoneButton sessionId={session.id} allowed={false} />
        </AgendaEntry>
      );
    }
    return (
      <>
        {(!previous || dayOf(previous) !== dayOf(session)) && (
          <DayName role="heading" session={session} style={styles.day} />
        )}
        <AgendaEntry session={session}>
          <RenewButton session={session} />
        </AgendaEntry>
      </>
    );
  }

  return (
    <PagedList
      query={lists[when]}
      keyOf={({ id }) => id}
      omit={isShownAbove}
      renderItem={entry}
      header={
        <Column gap="md" style={styles.head}>
          {above}
          <WaitingForMe sessions={waiting} />
          <SegmentTabs labels={TABS} value={when} onChange={setWhen} />
        </Column>
      }
      empty={
        <BlankSlate
          {...EMPTY[when]}
          title={
            lists[when].data?.length
              ? 'Nothing else planned'
              : EMPTY[when].title
          }
        >
          <PillButton
            kind={waiting.length > 0 ? 'plain' : 'main'}
            label="Plan a workout"
            onPress={onPlan}
          />
        </BlankSlate>
      }
    />
  );
}

const styles = StyleSheet.create({
  head: { paddingVertical: space.sm },
  day: { paddingVertical: space.sm },
});
