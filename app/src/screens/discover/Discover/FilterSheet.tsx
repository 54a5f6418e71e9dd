import { type ReactElement, useState } from 'react';
import { type City, type Gym, LIMITS } from '@repfellow/contract';

import { Sheet } from '../../../components/layout';
import { GymPickerSheet } from '../../../components/places/GymPickerSheet';
import {
  Panel,
  PillButton,
  Row,
  SeveralChips,
  SwitchRow,
} from '../../../components/ui';
import {
  chooseFilters,
  type ChosenFilters,
  countFilters,
  NO_FILTERS,
  useChosenFilters,
} from '../../../store/discoverFilters';
import { GOAL_NAMES, LEVEL_NAMES, STYLE_NAMES } from '../../../utils/words';
import { GymFilter } from './GymFilter';

interface Props {
  city: City;
  myGym: Gym | null;
  onClose: () => void;
}

export function FilterSheet({ city, myGym, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState(useChosenFilters());
  const [searching, setSearching] = useState(false);
  const active = countFilters(draft);
  const change = (changes: Partial<ChosenFilters>): void =>
    setDraft((before) => ({ ...before, ...changes }));

  function apply(): void {
    chooseFilters(draft);
    onClose();
  }

  return (
    <>
      <Sheet
        title={active > 0 ? `Filters (${active})` : 'Filters'}
        onClose={onClose}
        footer={
          <Row wrap>
            <PillButton
              kind="plain"
              label="Reset"
              grow
              disabled={active === 0}
              onPress={() => change(NO_FILTERS)}
            />
            <PillButton label="Show matches" grow onPress={apply} />
          </Row>
        }
      >
        <SeveralChips
          label="Goal"
          names={GOAL_NAMES}
          chosen={draft.goal}
          onChange={(goal) => change({ goal })}
        />
        <SeveralChips
          label="Level"
          names={LEVEL_NAMES}
          chosen={draft.level}
          onChange={(level) => change({ level })}
        />
        <SeveralChips
          label="Style"
          names={STYLE_NAMES}
          chosen={draft.style}
          onChange={(style) => change({ style })}
        />
        <GymFilter
          myGym={myGym}
          chosen={draft.gym}
          onChange={(gym) => change({ gym })}
          onSearch={() => setSearching(true)}
        />
        <Panel rows>
          <SwitchRow
            icon="flash-outline"
            title="Ready Today only"
            value={draft.readyToday}
            onChange={(readyToday) => change({ readyToday })}
          />
          <SwitchRow
            icon="time-outline"
            title="Shares a time"
            detail="Trains when you do"
            value={draft.sharesTime}
            onChange={(sharesTime) => change({ sharesTime })}
          />
          <SwitchRow
            icon="navigate-outline"
            title="Nearby"
            detail={`Adds cities within ${LIMITS.nearbyKm} km`}
            value={draft.nearby}
            onChange={(nearby) => change({ nearby })}
          />
        </Panel>
      </Sheet>
      {searching && (
        <GymPickerSheet
          city={city}
          onPick={(gym) => change({ gym })}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
