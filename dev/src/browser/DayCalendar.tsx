import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TZDate } from '@date-fns/tz';
import {
  AppText,
  Column,
  RoundButton,
  Row,
  Tappable,
} from '@repfellow/app/src/components/ui';
import { corners, palette, TOUCH_SIZE } from '@repfellow/app/src/theme';
import { showMoment } from '@repfellow/app/src/utils/dates';
import {
  addDays,
  addMonths,
  endOfDay,
  endOfMonth,
  isSameDay,
  isSameMonth,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

interface Props {
  /** Its zone is the calendar's. */
  chosen: TZDate;
  earliest: Date;
  latest: Date;
  onChoose: (day: Date) => void;
}

export function DayCalendar({
  chosen,
  earliest,
  latest,
  onChoose,
}: Props): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(chosen));
  const show = (day: Date, options: Intl.DateTimeFormatOptions): string =>
    showMoment(+day, { ...options, timeZone: chosen.timeZone });
  // Always six weeks, so that the arrows stay put from month to month.
  const days = Array.from({ length: 42 }, (_, offset) =>
    addDays(startOfISOWeek(month), offset)
  );

  return (
    <Column gap="xs">
      <Row>
        <AppText variant="strong" grow>
          {show(month, { month: 'long', year: 'numeric' })}
        </AppText>
        <RoundButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= earliest}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <RoundButton
          icon="chevron-forward"
          label="Next month"
          disabled={endOfMonth(month) >= latest}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <View key={day.getDay()} aria-hidden style={styles.cell}>
            <AppText variant="caption" color="muted">
              {show(day, { weekday: 'narrow' })}
            </AppText>
          </View>
        ))}
        {days.map((day) => {
          const selected = isSameDay(day, chosen);
          const ink = isSameMonth(day, month) ? 'text' : 'muted';
          return (
            <View key={+day} style={styles.cell}>
              <Tappable
                role="radio"
                aria-checked={selected}
                aria-label={show(day, { day: 'numeric', month: 'long' })}
                disabled={endOfDay(day) < earliest || day > latest}
                onPress={() => onChoose(day)}
                style={[styles.day, selected && styles.selected]}
              >
                <AppText
                  variant={selected ? 'strong' : 'body'}
                  color={selected ? 'onAccent' : ink}
                >
                  {day.getDate()}
                </AppText>
              </Tappable>
            </View>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
  selected: { backgroundColor: palette.accent },
});
