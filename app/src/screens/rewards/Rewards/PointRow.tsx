import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PointEntry } from '@repfellow/contract';

import { AppText, ListRow, Panel } from '../../../components/ui';
import { useFromNow } from '../../../store/clock';
import { space } from '../../../theme';
import { showDayHeading } from '../../../utils/dates';
import { REASON_LOOKS } from './reasons';

interface Props {
  entry: PointEntry;
  first: boolean;
  last: boolean;
}

/** The list draws its rows one by one, so each is its own slice of the card. */
export function PointRow({ entry, first, last }: Props): ReactElement {
  const { icon, title } = REASON_LOOKS[entry.reason];
  const day = useFromNow((now) => showDayHeading(entry.createdAt, now));

  return (
    <Panel
      rows
      style={[!first && styles.joinedAbove, !last && styles.joinedBelow]}
    >
      <ListRow
        icon={icon}
        title={
          entry.workoutType
            ? `${entry.workoutType} with ${entry.partnerName}`
            : title
        }
        detail={day}
        trailing={
          <AppText tight variant="strong">
            +{entry.points}
          </AppText>
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  joinedAbove: {
    paddingTop: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: {
    paddingBottom: 0,
    // Closes the gap that the list leaves between rows, and the point that it may round to.
    marginBottom: -space.sm - 1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
