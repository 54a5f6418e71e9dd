import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Gym } from '@repfellow/contract';

import { Chip } from '../../../components/ui';
import {
  chooseFilters,
  useChosenFilters,
} from '../../../store/discoverFilters';
import { space } from '../../../theme';

export function QuickFilters({ myGym }: { myGym: Gym | null }): ReactElement {
  const { gym, readyToday, sharesTime, nearby } = useChosenFilters();
  const atMyGym = gym?.id === myGym?.id;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="Ready Today"
        selected={readyToday}
        onPress={() => chooseFilters({ readyToday: !readyToday })}
      />
      {myGym && (
        <Chip
          label="My gym"
          selected={atMyGym}
          onPress={() => chooseFilters({ gym: atMyGym ? null : myGym })}
        />
      )}
      <Chip
        label="Shares a time"
        selected={sharesTime}
        onPress={() => chooseFilters({ sharesTime: !sharesTime })}
      />
      <Chip
        label="Nearby"
        selected={nearby}
        onPress={() => chooseFilters({ nearby: !nearby })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: space.sm },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
