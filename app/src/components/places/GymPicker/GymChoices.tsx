import type { ReactElement } from 'react';
import type { Gym } from '@repfellow/contract';

import { ListRow, Panel } from '../../ui';
import { whereGymIs } from '../describe';
import { GymDataCredit } from '../GymDataCredit';

interface Props {
  gyms: Gym[];
  onPick: (gym: Gym) => void;
}

export function GymChoices({ gyms, onPick }: Props): ReactElement {
  return (
    <>
      <Panel rows>
        {gyms.map((gym) => (
          <ListRow
            key={gym.id}
            icon="barbell-outline"
            title={gym.name}
            detail={whereGymIs(gym)}
            onPress={() => onPick(gym)}
          />
        ))}
      </Panel>
      <GymDataCredit gyms={gyms} />
    </>
  );
}
