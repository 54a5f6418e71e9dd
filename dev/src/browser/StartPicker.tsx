import type { CSSProperties, ReactElement } from 'react';
import { TZDate } from '@date-fns/tz';
import { AppText, Column, Row } from '@repfellow/app/src/components/ui';
import type { StartPickerProps } from '@repfellow/app/src/services/startPicker';
import { corners, palette, typeScale } from '@repfellow/app/src/theme';
import { showMoment } from '@repfellow/app/src/utils/dates';
import { type DateValues, set } from 'date-fns';

import { DayCalendar } from './DayCalendar';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 60 }, (_, minute) => minute);

/** A calendar above an hour and a minute, like the picker on an iPhone. */
export function BrowserStartPicker({
  value,
  timeZone,
  earliest,
  latest,
  onChange,
}: StartPickerProps): ReactElement {
  const start = new TZDate(value, timeZone);
  const change = (values: DateValues): void =>
    onChange(new Date(+set(start, values)));

  return (
    <Column gap="sm">
      <DayCalendar
        chosen={start}
        earliest={earliest}
        latest={latest}
        onChoose={(day) =>
          change({
            year: day.getFullYear(),
            month: day.getMonth(),
            date: day.getDate(),
          })
        }
      />
      <Row>
        <AppText variant="strong" grow>
          Time
        </AppText>
        <select
          aria-label="Hour"
          value={start.getHours()}
          onChange={({ target }) => change({ hours: Number(target.value) })}
          style={selectStyle}
        >
          {HOURS.map((hour) => (
            <option key={hour} value={hour}>
              {showMoment(Date.UTC(2000, 0, 1, hour), {
                hour: 'numeric',
                timeZone: 'UTC',
              })}
            </option>
          ))}
        </select>
        <AppText variant="strong">:</AppText>
        <select
          aria-label="Minute"
          value={start.getMinutes()}
          onChange={({ target }) => change({ minutes: Number(target.value) })}
          style={selectStyle}
        >
          {MINUTES.filter(
            (minute) => minute % 5 === 0 || minute === start.getMinutes()
          ).map((minute) => (
            <option key={minute} value={minute}>
              {String(minute).padStart(2, '0')}
            </option>
          ))}
        </select>
      </Row>
    </Column>
  );
}

const selectStyle: CSSProperties = {
  appearance: 'none',
  width: 76,
  height: 48,
  border: `1px solid ${palette.line}`,
  borderRadius: corners.md,
  background: palette.card,
  color: palette.text,
  colorScheme: 'dark',
  cursor: 'pointer',
  fontFamily: 'system-ui',
  fontSize: typeScale.strong.fontSize,
  fontWeight: typeScale.strong.fontWeight,
  textAlign: 'center',
};
