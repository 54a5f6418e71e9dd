import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { isRefusal } from '@repfellow/contract';

import { type Attempt, useAttempt } from './useAttempt';

/** Validates and submits a form. What the server refuses of a field shows at that field. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>
): Attempt {
  return useAttempt(async () => {
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      const refused = Object.entries(
        (isRefusal(error) && error.body.fields) || {}
      ).filter(([name]) => name in form.getValues());
      if (refused.length === 0) throw error;
      for (const [name, message] of refused)
        form.setError(name as FieldPath<Values>, { message });
    }
  });
}
