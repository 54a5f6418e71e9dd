import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import type { Gym, PlanHints } from '@repfellow/contract';

import { GymPickerSheet } from '../../../components/places/GymPickerSheet';
import { StartSheet } from '../../../components/sessions/StartSheet';
import { SuggestedStarts } from '../../../components/sessions/SuggestedStarts';
import { AppText, FieldProblem, ListRow, Panel } from '../../../components/ui';
import { useMe } from '../../../store/me';
import {
  sameReadingIn,
  showStart,
  showWeekly,
  zoneNote,
} from '../../../utils/sessionTimes';
import { placeOf } from './planValues';
import type { PlanControl } from './usePlan';
import { WeeklySheet } from './WeeklySheet';

interface Props {
  control: PlanControl;
  hints: PlanHints;
}

export function WhenAndWhere({ control, hints }: Props): ReactElement {
  const { city } = useMe();
  const [sheet, setSheet] = useState<'start' | 'gym' | 'weeks'>();
  const start = useController({ control, name: 'startAt' });
  const weeks = useController({ control, name: 'weeks' });
  const gym = useController({ control, name: 'gym' }).field;

  const startAt = start.field.value;
  const [starts] = useState(() =>
    [...new Set([startAt, ...hints.suggestions])].slice(0, 3)
  );
  const place = placeOf(gym.value, hints);
  const { timeZone } = place;
  const close = (): void => setSheet(undefined);

  function pickGym(picked: Gym | null): void {
    // An entered 06:30 stays 06:30 in another zone. A suggestion stays the moment when both are free.
    const zone = placeOf(picked, hints).timeZone;
    if (!hints.suggestions.includes(startAt))
      start.field.onChange(
        sameReadingIn(startAt, timeZone, zone).toISOString()
      );
    gym.onChange(picked);
  }

  return (
    <>
      {hints.suggestions.length > 0 ? (
        <SuggestedStarts
          title={
            starts.every((offer) => hints.suggestions.includes(offer))
              ? undefined
              : 'Suggested times'
          }
          starts={starts}
          timeZone={timeZone}
          value={startAt}
          onChange={start.field.onChange}
        />
      ) : (
        <AppText color="muted">
          Your schedules share no free time, so suggest what suits you.
        </AppText>
      )}
      <Panel rows>
        <ListRow
          icon="calendar-outline"
          title={showStart(startAt, timeZone)}
          detail={zoneNote(startAt, place)}
          onPress={() => setSheet('start')}
        />
        <FieldProblem message={start.fieldState.error?.message} />
        <ListRow
          icon="location-outline"
          title={gym.value?.name ?? 'No gym'}
          onPress={() => setSheet('gym')}
        />
        <ListRow
          icon="repeat"
          title={
            weeks.field.value
              ? showWeekly(startAt, weeks.field.value, timeZone)
              : 'Doesn’t repeat'
          }
          onPress={() => setSheet('weeks')}
        />
        <FieldProblem message={weeks.fieldState.error?.message} />
      </Panel>

      {sheet === 'start' && (
        <StartSheet
          title="Date and time"
          verb="Use"
          initial={startAt}
          place={place}
          onPick={(picked) => {
            start.field.onChange(picked);
            close();
          }}
          onClose={close}
        />
      )}
      {sheet === 'gym' && city && (
        <GymPickerSheet
          city={city}
          suggestions={hints.gyms}
          onPick={pickGym}
          onClose={close}
        />
      )}
      {sheet === 'weeks' && (
        <WeeklySheet
          startAt={startAt}
          timeZone={timeZone}
          value={weeks.field.value}
          onPick={(picked) => {
            weeks.field.onChange(picked);
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
