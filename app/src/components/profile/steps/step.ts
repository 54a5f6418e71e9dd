import type { ComponentType } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import type { ProfileDraft } from '../../../store/profile';

export interface FieldsProps {
  control: Control<ProfileDraft>;
}

/** One page of the profile, the same in onboarding and in the editor. */
export interface ProfileStep {
  title: string;
  lead: string;
  /** Its keys are the fields of the draft that this step owns. */
  schema: z.ZodObject;
  Fields: ComponentType<FieldsProps>;
}
