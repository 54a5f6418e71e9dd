import { type ReactElement, useRef, useState } from 'react';
import type { City, Gym } from '@repfellow/contract';

import { Sheet } from '../layout';
import { PillButton, Row } from '../ui';
import { AddGymSheet } from './GymPicker/AddGymSheet';
import { GymSearch } from './GymPicker/GymSearch';

interface Props {
  city: City;
  /** Listed first until something is typed, such as both buddies' home gyms. */
  suggestions?: Gym[];
  /** `null` for "No gym". `onClose` follows. */
  onPick: (gym: Gym | null) => void;
  onClose: () => void;
}

export function GymPickerSheet({
  city,
  suggestions = [],
  onPick,
  onClose,
}: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  // What was searched in vain is most likely the new gym's name.
  const searched = useRef('');

  function pick(gym: Gym | null): void {
    onPick(gym);
    onClose();
  }

  if (adding) {
    return (
      <AddGymSheet
        city={city}
        name={searched.current}
        onPick={pick}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <Sheet
      tall
      title="Choose a gym"
      onClose={onClose}
      footer={
        <Row wrap>
          <PillButton kind="plain" label="No gym" onPress={() => pick(null)} />
          <PillButton
            grow
            icon="add"
            label="Add my gym"
            onPress={() => setAdding(true)}
          />
        </Row>
      }
    >
      <GymSearch
        city={city}
        suggestions={suggestions}
        firstText={searched.current}
        onType={(text) => (searched.current = text)}
        onPick={pick}
      />
    </Sheet>
  );
}
