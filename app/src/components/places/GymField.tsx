import { type ReactElement, useState } from 'react';
import type { City, Gym } from '@repfellow/contract';

import { whereGymIs } from './describe';
import { GymPickerSheet } from './GymPickerSheet';
import { PlaceField } from './PlaceField';

interface Props {
  city: City | null;
  value: Gym | null;
  onChange: (gym: Gym | null) => void;
  error?: string;
}

export function GymField({
  city,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);

  return (
    <>
      <PlaceField
        label="Home gym"
        icon="barbell-outline"
        placeholder="Choose your gym"
        chosen={value && { name: value.name, where: whereGymIs(value) }}
        hint={
          city
            ? 'Optional. People at your gym rank higher.'
            : 'Choose your city first.'
        }
        error={error}
        disabled={!city}
        onPress={() => setOpen(true)}
      />
      {open && city && (
        <GymPickerSheet
          city={city}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
