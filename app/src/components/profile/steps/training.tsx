import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { type Level, LEVELS, LIMITS, ProfileFields } from '@repfellow/contract';

import { GOAL_NAMES, LEVEL_NAMES, STYLE_NAMES } from '../../../utils/words';
import { FieldFrame, SeveralChips } from '../../ui';
import { RadioRows } from '../RadioRows';
import type { FieldsProps, ProfileStep } from './step';

export const training: ProfileStep = {
  title: 'How do you train?',
  lead: 'The more of this you share with someone, the better you match.',
  schema: ProfileFields.pick({ goals: true, styles: true, level: true }),
  Fields,
};

const LEVEL_DETAILS: Record<Level, string> = {
  beginner: 'New to it, or back after a break',
  intermediate: 'Training most weeks',
  advanced: 'Years of steady training',
};

function Fields({ control }: FieldsProps): ReactElement {
  const level = useController({ control, name: 'level' });
  return (
    <>
      <Several
        control={control}
        name="goals"
        label="Goals"
        names={GOAL_NAMES}
      />
      <Several
        control={control}
        name="styles"
        label="Styles"
        names={STYLE_NAMES}
      />
      <FieldFrame label="Level" error={level.fieldState.error?.message}>
        <RadioRows
          label="Level"
          options={LEVELS.map((value) => ({
            value,
            title: LEVEL_NAMES[value],
            detail: LEVEL_DETAILS[value],
          }))}
          value={level.field.value}
          onChange={level.field.onChange}
        />
      </FieldFrame>
    </>
  );
}

interface SeveralProps extends FieldsProps {
  name: 'goals' | 'styles';
  label: string;
  names: Record<string, string>;
}

function Several({ control, name, label, names }: SeveralProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: string[] = field.value;

  return (
    <SeveralChips
      label={label}
      note={
        chosen.length > 0
          ? `${chosen.length} of ${LIMITS[name]}`
          : `Up to ${LIMITS[name]}`
      }
      error={fieldState.error?.message}
      names={names}
      chosen={chosen}
      most={LIMITS[name]}
      onChange={field.onChange}
    />
  );
}
