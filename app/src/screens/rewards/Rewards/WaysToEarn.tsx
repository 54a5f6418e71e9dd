import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { POINT_REASONS, POINTS } from '@repfellow/contract';

import {
  AppText,
  Column,
  ListRow,
  Panel,
  PillButton,
} from '../../../components/ui';
import { REASON_LOOKS } from './reasons';

/** Stands in for an empty history. Someone without points has had no buddy yet. */
export function WaysToEarn(): ReactElement {
  const navigation = useNavigation();

  return (
    <Column gap="md">
      <Panel rows>
        {POINT_REASONS.map((reason) => {
          const { terms, ...look } = REASON_LOOKS[reason];
          return (
            <ListRow
              key={reason}
              {...look}
              detail={terms}
              trailing={<AppText variant="strong">+{POINTS[reason]}</AppText>}
            />
          );
        })}
      </Panel>
      <PillButton
        label="Find a partner"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })
        }
      />
    </Column>
  );
}
