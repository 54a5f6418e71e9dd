import type { ReactElement } from 'react';
import type { City, Gym } from '@repfellow/contract';

import { Sheet } from '../../layout';
import { AppText, PillButton } from '../../ui';
import { GymChoices } from './GymChoices';
import { NewGymFields } from './NewGymFields';
import { useNewGym } from './useNewGym';

interface Props {
  city: City;
  name: string;
  onPick: (gym: Gym) => void;
  onClose: () => void;
}

export function AddGymSheet({
  city,
  name,
  onPick,
  onClose,
}: Props): ReactElement {
  const { form, twins, submit, goBack } = useNewGym({
    cityId: city.id,
    name,
    onAdded: onPick,
    onClose,
  });
  const hasTwins = twins.length > 0;

  return (
    <Sheet
      tall
      title={hasTwins ? 'Is it one of these?' : 'Add my gym'}
      onClose={goBack}
      footer={
        <PillButton
          kind={hasTwins ? 'plain' : 'main'}
          label={hasTwins ? 'No, add mine' : 'Add gym'}
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      {hasTwins ? (
        <>
          <AppText color="muted">
            If your gym is here, pick it, so that you match with the people who
            already did.
          </AppText>
          <GymChoices gyms={twins} onPick={onPick} />
        </>
      ) : (
        <NewGymFields city={city} form={form} />
      )}
    </Sheet>
  );
}
