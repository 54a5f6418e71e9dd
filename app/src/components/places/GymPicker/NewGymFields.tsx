import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { City } from '@repfellow/contract';

import { useChainNames } from '../../../store/places';
import { BoundTextField, Chip, Row } from '../../ui';
import { metroName } from '../describe';
import { PinField } from './PinField';
import type { NewGymForm } from './useNewGym';

interface Props {
  city: City;
  form: NewGymForm;
}

export function NewGymFields({ city, form }: Props): ReactElement {
  const { control } = form;
  const chains = useChainNames(city, useWatch({ control, name: 'name' }));

  function complete(chain: string): void {
    form.setValue('name', chain, { shouldValidate: true });
    form.setFocus('address');
  }

  return (
    <>
      <BoundTextField
        control={control}
        name="name"
        label="Gym name"
        placeholder="As on its sign"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      {chains.length > 0 && (
        <Row wrap>
          {chains.map((chain) => (
            <Chip
              key={chain}
              role="button"
              label={chain}
              onPress={() => complete(chain)}
            />
          ))}
        </Row>
      )}
      <BoundTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street and number"
        hint={`Everyone in and near ${metroName(city)} will see it, so don’t add a private home.`}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <PinField city={city} form={form} />
    </>
  );
}
