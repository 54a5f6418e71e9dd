import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { serverNow } from '../../store/clock';
import { corners, palette, space } from '../../theme';
import { daysFrom, showDay, showTime } from '../../utils/dates';
import { showStart } from '../../utils/sessionTimes';
import { AppText, Column, Row, Tappable } from '../ui';

interface Props {
  title?: string;
  starts: string[];
  timeZone: string;
  value: string;
  onChange: (startAt: string) => void;
}

export function SuggestedStarts({
  title = 'You are both free',
  starts,
  timeZone,
  value,
  onChange,
}: Props): ReactElement | null {
  if (starts.length === 0) return null;
  return (
    <Column gap="sm">
      <AppText variant="strong">{title}</AppText>
      <Row style={styles.tiles} role="radiogroup" aria-label={title}>
        {starts.map((start) => {
          const selected = start === value;
          const time = showTime(start, timeZone);
          return (
            <Tappable
              key={start}
              role="radio"
              aria-checked={selected}
              aria-label={showStart(start, timeZone)}
              onPress={() => onChange(start)}
              style={[styles.tile, selected && styles.selected]}
            >
              <AppText
                tight
                center
                variant="small"
                color={selected ? 'onTint' : 'muted'}
              >
                {daysFrom(serverNow(), start, timeZone) === 0
                  ? 'Today'
                  : showDay(start, timeZone)}
              </AppText>
              {/* "12:00 PM" needs smaller type to fit a third of a small phone. */}
              <AppText
                tight
                center
                variant={time.length > 5 ? 'strong' : 'heading'}
                color={selected ? 'onTint' : 'text'}
              >
                {time}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tint },
});
