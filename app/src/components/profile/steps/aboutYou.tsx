import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  ageProblem,
  City,
  LIMITS,
  mustConfirmAdult,
  ProfileFields,
} from '@repfellow/contract';
import { z } from 'zod';

import { serverNow } from '../../../store/clock';
import { readYear } from '../../../store/profile';
import { CityField } from '../../places/CityField';
import { BoundTextField, Chip, Column, FieldProblem, Row } from '../../ui';
import type { FieldsProps, ProfileStep } from './step';

export const aboutYou: ProfileStep = {
  title: 'About you',
  lead: 'Partners see your name and age. You’ll match with people in your city.',
  schema: z
    .object({
      displayName: ProfileFields.shape.displayName,
      birthYear: z.string(),
      confirmsAdult: z.boolean(),
      city: City.nullable().refine(Boolean, 'Pick your city.'),
    })
    .superRefine(({ birthYear, confirmsAdult }, context) => {
      const problem = ageProblem(
        { birthYear: readYear(birthYear), confirmsAdult },
        serverNow()
      );
      if (problem)
        context.addIssue({
          code: 'custom',
          path: [problem.field],
          message: problem.message,
        });
    }),
  Fields,
};

function Fields({ control }: FieldsProps): ReactElement {
  const city = useController({ control, name: 'city' });
  return (
    <>
      <BoundTextField
        control={control}
        name="displayName"
        label="Name"
        placeholder="What partners call you"
        limit={LIMITS.displayName.max}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />
      <BoundTextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        hint={`Repfellow is for people aged ${LIMITS.age.min} or older.`}
        inputMode="numeric"
      />
      <AdultTick control={control} />
      <CityField
        value={city.field.value}
        onChange={city.field.onChange}
        error={city.fieldState.error?.message}
      />
    </>
  );
}

function AdultTick({ control }: FieldsProps): ReactElement | null {
  const birthYear = useWatch({ control, name: 'birthYear' });
  const { field, fieldState } = useController({
    control,
    name: 'confirmsAdult',
  });
  if (!mustConfirmAdult(readYear(birthYear), serverNow())) return null;

  return (
    <Column gap="sm">
      <Row>
        <Chip
          label={`I am ${LIMITS.age.min} or older`}
          icon={field.value ? 'checkbox' : 'square-outline'}
          selected={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </Row>
      <FieldProblem message={fieldState.error?.message} />
    </Column>
  );
}
