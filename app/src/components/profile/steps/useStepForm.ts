import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import type { City, Gym } from '@repfellow/contract';
import type { z } from 'zod';

import { type Attempt, useAttempt } from '../../../hooks/useAttempt';
import type { ProfileDraft } from '../../../store/profile';
import { confirm } from '../../../store/prompts';
import { inWords } from '../../../utils/words';
import { metroName } from '../../places/describe';
import type { ProfileStep } from './step';

type Field = keyof ProfileDraft;

const FIELD_NAMES: Record<Field, string> = {
  displayName: 'name',
  birthYear: 'birth year',
  confirmsAdult: 'age',
  city: 'city',
  goals: 'goals',
  styles: 'styles',
  level: 'level',
  slots: 'times',
  gym: 'gym',
  bio: 'bio',
};

interface StepForm {
  form: UseFormReturn<ProfileDraft>;
  submit: Attempt;
  /** Names the fields that have an error. */
  problem?: string;
}

/** The form of one step. `onDone` gets the whole draft with this step's answers in it. */
export function useStepForm(
  step: ProfileStep,
  draft: ProfileDraft,
  onDone: (draft: ProfileDraft) => Promise<void>
): StepForm {
  const fields = Object.keys(step.schema.shape) as Field[];
  const schema = step.schema as z.ZodType as z.ZodType<
    ProfileDraft,
    ProfileDraft
  >;
  const form = useForm<ProfileDraft>({
    defaultValues: draft,
    resolver: zodResolver(schema),
  });
  const [cityBefore] = useState(draft.city);

  const submit = useAttempt(() =>
    form.handleSubmit(async (answers) => {
      const next = { ...draft, ...answers };
      await onDone({ ...next, gym: await gymAfterMove(cityBefore, next) });
    })()
  );

  // One answer can mend another's error, as a birth year does the tick's.
  const { errors, isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: () => void form.trigger(),
    });
  }, [form, isSubmitted]);

  const wrong = fields
    .filter((field) => errors[field])
    .map((field) => FIELD_NAMES[field]);
  return {
    form,
    submit,
    problem: wrong.length > 0 ? `Check your ${inWords(wrong)}.` : undefined,
  };
}

/** A gym left behind in the old city would match nobody in the new one. */
async function gymAfterMove(
  from: City | null,
  { city, gym }: ProfileDraft
): Promise<Gym | null> {
  if (!gym || !city || !from) return gym;
  if ([metroName(from), gym.cityName].includes(metroName(city))) return gym;

  const remove = await confirm({
    title: `Still training at ${gym.name}?`,
    body: `It is in ${gym.cityName}, and your city is now ${city.name}.`,
    action: 'Remove this gym',
    kind: 'main',
    dismiss: 'Keep it',
  });
  return remove ? null : gym;
}
