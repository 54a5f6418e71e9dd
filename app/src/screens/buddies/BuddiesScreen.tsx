import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, TabTitle } from '../../components/layout';
import { FindPartnersButton } from '../../components/people/FindPartnersButton';
import { ReadyTodaySwitch } from '../../components/profile/ReadyTodaySwitch';
import {
  BlankSlate,
  Column,
  PagedList,
  SegmentTabs,
} from '../../components/ui';
import { useBuddyMenu } from '../../hooks/useBuddyMenu';
import { chatIdOf, useBuddies, usePastChats } from '../../store/buddies';
import { space } from '../../theme';
import { BuddyLine } from './Buddies/BuddyLine';
import { UnsentNotice } from './Buddies/UnsentNotice';
import { useUpkeep } from './Buddies/useUpkeep';

const SHELVES = { current: 'Current', past: 'Past chats' };

export function BuddiesScreen(): ReactElement {
  const openMenu = useBuddyMenu();
  const lists = { current: useBuddies(), past: usePastChats() };
  const [chosen, setChosen] = useState<keyof typeof SHELVES>('current');
  const hasPast = !!lists.past.data?.length;
  const shelf = hasPast ? chosen : 'current';
  useUpkeep(lists.current.data);

  return (
    <Screen scroll={false} header={<TabTitle title="Buddies" />}>
      <PagedList
        query={lists[shelf]}
        keyOf={chatIdOf}
        renderItem={(chat) => <BuddyLine chat={chat} onMenu={openMenu} />}
        header={
          <Column gap="sm" style={styles.header}>
            <ReadyTodaySwitch />
            <UnsentNotice />
            {hasPast && (
              <SegmentTabs
                labels={SHELVES}
                value={shelf}
                onChange={setChosen}
              />
            )}
          </Column>
        }
        empty={
          <BlankSlate
            icon="people-outline"
            title="No buddies yet"
            body="Connect with someone who fits your training. Once they accept, you can chat and plan workouts here."
          >
            <FindPartnersButton />
          </BlankSlate>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
});
