import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { type City, type Pin, pinOf } from '@repfellow/contract';

import { services } from '../../../services';
import { corners, TOUCH_SIZE } from '../../../theme';
import { AppText, Column, FieldProblem, PillButton, Row } from '../../ui';
import type { NewGymForm } from './useNewGym';

interface Props {
  city: City;
  form: NewGymForm;
}

export function PinField({ city, form }: Props): ReactElement | null {
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const { errors } = useFormState({ control, name: 'lat' });
  const { GymMap } = services();
  if (!GymMap) return null;

  const pin = pinOf({ lat, lng });

  function place(next: Pin | null): void {
    Keyboard.dismiss();
    form.setValue('lat', next?.lat ?? null);
    form.setValue('lng', next?.lng ?? null);
    form.clearErrors('lat');
  }

  return (
    <Column gap="sm">
      <AppText variant="strong">Pin</AppText>
      <View style={styles.map}>
        <GymMap
          label={`Map of ${city.name}`}
          center={city}
          pin={pin}
          onPlacePin={place}
        />
      </View>
      <FieldProblem message={errors.lat?.message} />
      <Row style={styles.caption}>
        <AppText variant="small" color="muted" grow>
          {pin
            ? 'Tap again to move it.'
            : 'Optional. Tap the map where the gym is.'}
        </AppText>
        {pin && (
          <PillButton
            kind="link"
            label="Remove pin"
            onPress={() => place(null)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: corners.md, overflow: 'hidden' },
  caption: { minHeight: TOUCH_SIZE },
});
