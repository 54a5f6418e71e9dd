import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@repfellow/contract';
import { addWeeks, parseISO } from 'date-fns';

import { Sheet } from '../../../components/layout';
import {
  AppText,
  Chip,
  Column,
  PillButton,
  RoundButton,
  Row,
} from '../../../components/ui';
import { calendarDay, showDay } from '../../../utils/dates';

const { min, max } = LIMITS.seriesWeeks;
const USUAL_WEEKS = 8;

interface Props {
  startAt: string;
  timeZone: string;
  value: number | null | undefined;
  onPick: (weeks: number | null) => void;
  onClose: () => void;
}

export function WeeklySheet({
  startAt,
  timeZone,
  value,
  onPick,
  onClose,
}: Props): ReactElement {
  const [weeks, setWeeks] = useState(value ?? USUAL_WEEKS);
  const firstDay = parseISO(calendarDay(startAt, timeZone));

  return (
    <Sheet
      title="Make it a weekly habit"
      onClose={onClose}
      footer={
        <>
          <PillButton
            label={`Repeat for ${weeks} weeks`}
            onPress={() => onPick(weeks)}
          />
          <PillButton
            kind="plain"
            label="Just once"
            onPress={() => onPick(null)}
          />
        </>
      }
    >
      <AppText color="muted">
        One answer covers them all. After that, either of you can move or cancel
        any week.
      </AppText>
      <Row>
        <RoundButton
          icon="remove"
          label="One week less"
          disabled={weeks <= min}
          onPress={() => setWeeks(weeks - 1)}
        />
        <Column grow aria-live="polite">
          <AppText variant="title" center>
            {weeks} weeks
          </AppText>
          <AppText variant="small" color="muted" center>
            {showDay(firstDay)} to {showDay(addWeeks(firstDay, weeks - 1))}
          </AppText>
        </Column>
        <RoundButton
          icon="add"
          label="One week more"
          disabled={weeks >= max}
          onPress={() => setWeeks(weeks + 1)}
        />
      </Row>
      <Row wrap role="radiogroup" aria-label="Weeks" style={styles.presets}>
        {[4, USUAL_WEEKS, 12, max].map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={String(preset)}
            aria-label={`${preset} weeks`}
            selected={preset === weeks}
            onPress={() => setWeeks(preset)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { justifyContent: 'center' },
});
