import { type ReactElement, useState } from 'react';
import type { City } from '@repfellow/contract';

import { Sheet } from '../layout';
import { CitySearch } from './CitySearch';
import { whereCityIs } from './describe';
import { PlaceField } from './PlaceField';

interface Props {
  value: City | null;
  onChange: (city: City) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function pick(city: City): void {
    onChange(city);
    setOpen(false);
  }

  return (
    <>
      <PlaceField
        label="City"
        icon="location-outline"
        placeholder="Choose your city"
        chosen={value && { name: value.name, where: whereCityIs(value) }}
        hint={
          value?.partOf
            ? `You’ll match with people across ${value.partOf}.`
            : undefined
        }
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title="Your city" onClose={() => setOpen(false)}>
          <CitySearch onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
