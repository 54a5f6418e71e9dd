import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Gym, LIMITS, ProfileFields } from '@repfellow/contract';

import { GymField } from '../../places/GymField';
import { BoundTextField } from '../../ui';
import type { FieldsProps, ProfileStep } from './step';

export const gymAndBio: ProfileStep = {
  title: 'Your gym and bio',
  lead: 'Tell partners where you train and what you are after.',
  schema: ProfileFields.pick({ bio: true }).extend({ gym: Gym.nullable() }),
  Fields,
};

function Fields({ control }: FieldsProps): ReactElement {
  const city = useWatch({ control, name: 'city' });
  const { field: gym } = useController({ control, name: 'gym' });
  return (
    <>
      <GymField city={city} value={gym.value} onChange={gym.onChange} />
      <BoundTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What are you training for? What makes a good partner?"
        limit={LIMITS.bio}
        multiline
      />
    </>
  );
}
