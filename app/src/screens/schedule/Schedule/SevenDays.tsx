import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Session } from '@repfellow/contract';
import { addDays, parseISO, startOfISOWeek } from 'date-fns';

import { AppText, Tappable } from '../../../components/ui';
import { corners, palette, space, TOUCH_SIZE } from '../../../theme';
import { calendarDay, showDayHeading, showMoment } from '../../../utils/dates';
import { dayOf } from '../../../utils/sessionTimes';
import { counted } from '../../../utils/words';

/** Days are YYYY-MM-DD. */
interface Props {
  today: string;
  picked: string | undefined;
  sessions: Session[];
  onPick: (day: string | undefined) => void;
}

/** This week, with a dot under each day that has a session. */
export function SevenDays({
  today,
  picked,
  sessions,
  onPick,
}: Props): ReactElement {
  const monday = startOfISOWeek(parseISO(today));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {Array.from({ length: 7 }, (_, weekday) => {
        const date = addDays(monday, weekday);
        const day = calendarDay(date);
        const count = sessions.filter((one) => dayOf(one) === day).length;
        const lit = day === (picked ?? today);
        const unlitInk = day === today ? 'accent' : 'text';
        return (
          <Tappable
            key={day}
            role="checkbox"
            aria-checked={day === picked}
            aria-label={`${showDayHeading(date, parseISO(today))}, ${counted(count, 'session')}`}
            onPress={() => onPick(day === picked ? undefined : day)}
            style={[styles.day, lit && styles.lit]}
          >
            <AppText tight variant="caption" color={lit ? 'onAccent' : 'muted'}>
              {showMoment(date, { weekday: 'narrow' })}
            </AppText>
            <AppText tight variant="strong" color={lit ? 'onAccent' : unlitInk}>
              {date.getDate()}
            </AppText>
            <View
              style={[
                styles.dot,
                count > 0 && (lit ? styles.dark : styles.lit),
              ]}
            />
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: space.sm },
  days: { flexGrow: 1, paddingHorizontal: space.md },
  day: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: corners.md,
  },
  dot: { width: 5, height: 5, borderRadius: corners.pill },
  lit: { backgroundColor: palette.accent },
  dark: { backgroundColor: palette.onAccent },
});
