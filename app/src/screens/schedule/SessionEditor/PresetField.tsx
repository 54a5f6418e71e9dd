import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import {
  BoundTextField,
  Chip,
  ChipGroup,
  Column,
} from '../../../components/ui';
import type { TextFieldProps } from '../../../components/ui/TextField';
import type { PlanControl } from './usePlan';

interface Props {
  control: PlanControl;
  name: 'durationMin' | 'workoutType';
  title: string;
  presets: string[];
  /** Follows the chosen preset, as in "60 min". */
  unit?: string;
  /** The text field behind "Other". */
  other: TextFieldProps;
}

/** The usual values as chips, and "Other" to type any. */
export function PresetField({
  control,
  name,
  title,
  presets,
  unit = '',
  other,
}: Props): ReactElement {
  const { field } = useController({ control, name });
  const [typing, setTyping] = useState(false);

  return (
    <Column gap="sm">
      <ChipGroup role="radiogroup" label={title}>
        {presets.map((preset) => {
          const selected = !typing && preset === field.value;
          const inFull = `${preset} ${unit}`.trim();
          return (
            <Chip
              key={preset}
              role="radio"
              label={selected ? inFull : preset}
              aria-label={inFull}
              selected={selected}
              onPress={() => {
                setTyping(false);
                field.onChange(preset);
              }}
            />
          );
        })}
        <Chip
          role="radio"
          label="Other"
          selected={typing}
          onPress={() => {
            if (!typing) field.onChange('');
            setTyping(true);
          }}
        />
      </ChipGroup>
      {typing && (
        <BoundTextField
          control={control}
          name={name}
          hideLabel
          autoFocus
          {...other}
        />
      )}
    </Column>
  );
}
