import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Gym, isRefusal, NewGym } from '@repfellow/contract';
import type { z } from 'zod';

import type { Attempt } from '../../../hooks/useAttempt';
import { mayDiscard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { services } from '../../../services';

export type NewGymForm = UseFormReturn<z.infer<typeof NewGym>>;

interface Options {
  cityId: string;
  name: string;
  onAdded: (gym: Gym) => void;
  onClose: () => void;
}

interface NewGymState {
  form: NewGymForm;
  /** While there are any, they show in place of the form. */
  twins: Gym[];
  submit: Attempt;
  goBack: () => void;
}

export function useNewGym({
  cityId,
  name,
  onAdded,
  onClose,
}: Options): NewGymState {
  const form: NewGymForm = useForm({
    resolver: zodResolver(NewGym),
    defaultValues: { cityId, name, address: '', lat: null, lng: null },
  });
  const [twins, setTwins] = useState<Gym[]>([]);

  const submit = useSubmit(form, async (gym) => {
    const { api } = services();
    if (twins.length === 0) {
      const { lat, lng, ...named } = gym;
      const { items } = await api.listGymTwins(named);
      if (items.length > 0) return setTwins(items);
    }
    try {
      onAdded(await api.addGym(gym));
    } catch (error) {
      // A refusal is about a field, so the form has to show again.
      if (isRefusal(error, 'invalid_input')) setTwins([]);
      throw error;
    }
  });

  async function goBack(): Promise<void> {
    if (twins.length > 0) return setTwins([]);

    const typed = form.getValues();
    const untouched = typed.name === name && typed.address === '';
    if (untouched || (await mayDiscard('this gym'))) onClose();
  }

  return { form, twins, submit, goBack };
}
