import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, TopBar } from '../../components/layout';
import { Column, PagedList, SectionName } from '../../components/ui';
import { useMe } from '../../store/me';
import { usePointHistory } from '../../store/rewards';
import { space } from '../../theme';
import { BadgeShelf } from './Rewards/BadgeShelf';
import { BalancePanel } from './Rewards/BalancePanel';
import { PointRow } from './Rewards/PointRow';
import { WaysToEarn } from './Rewards/WaysToEarn';

export function RewardsScreen(): ReactElement {
  const { points } = useMe();
  const history = usePointHistory();
  const lastId = history.data?.at(-1)?.id;

  return (
    <Screen header={<TopBar title="Rewards" />} scroll={false}>
      <PagedList
        query={history}
        keyOf={(entry) => entry.id}
        extraData={lastId}
        header={
          <Column gap="md" style={styles.header}>
            <BalancePanel points={points} />
            <BadgeShelf points={points} />
            <SectionName>
              {history.data?.length === 0 ? 'How to earn points' : 'History'}
            </SectionName>
          </Column>
        }
        renderItem={(entry, previous) => (
          <PointRow
            entry={entry}
            first={!previous}
            last={entry.id === lastId}
          />
        )}
        empty={<WaysToEarn />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
});
