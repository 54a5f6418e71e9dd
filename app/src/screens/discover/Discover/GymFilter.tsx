import type { ReactElement } from 'react';
import type { Gym } from '@repfellow/contract';

import { Chip, ChipGroup } from '../../../components/ui';

interface Props {
  myGym: Gym | null;
  chosen: Gym | null;
  onChange: (gym: Gym | null) => void;
  onSearch: () => void;
}

export function GymFilter({
  myGym,
  chosen,
  onChange,
  onSearch,
}: Props): ReactElement {
  const offered = [myGym, chosen?.id === myGym?.id ? null : chosen].filter(
    (gym) => gym !== null
  );

  return (
    <ChipGroup label="Gym">
      {offered.map((gym) => (
        <Chip
          key={gym.id}
          label={gym.name}
          selected={gym.id === chosen?.id}
          onPress={() => onChange(gym.id === chosen?.id ? null : gym)}
        />
      ))}
      <Chip role="button" icon="search" label="Find a gym" onPress={onSearch} />
    </ChipGroup>
  );
}
