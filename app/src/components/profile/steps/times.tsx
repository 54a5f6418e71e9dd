import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ALL_SLOTS, ProfileFields } from '@repfellow/contract';

import { counted } from '../../../utils/words';
import { AppText, Chip, FieldProblem, Row } from '../../ui';
import { SlotGrid } from '../SlotGrid';
import { hasSlots, toggleSlots } from '../SlotGrid/slots';
import type { FieldsProps, ProfileStep } from './step';

export const times: ProfileStep = {
  title: 'When do you train?',
  lead: 'Pick the times you can usually make. People who share them rank higher.',
  schema: ProfileFields.pick({ slots: true }),
  Fields,
};

const SATURDAY = 5;
const WORKDAYS = ALL_SLOTS.filter(({ weekday }) => weekday < SATURDAY);
const PRESETS = {
  'Before work': WORKDAYS.filter(({ part }) => part === 'morning'),
  'After work': WORKDAYS.filter(({ part }) => part === 'evening'),
  Weekends: ALL_SLOTS.filter(({ weekday }) => weekday >= SATURDAY),
};

function Fields({ control }: FieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'slots' });
  return (
    <>
      <SlotGrid slots={field.value} onChange={field.onChange} />
      <FieldProblem message={fieldState.error?.message} />
      <Row wrap>
        {Object.entries(PRESETS).map(([label, preset]) => (
          <Chip
            key={label}
            label={label}
            selected={hasSlots(field.value, preset)}
            onPress={() => field.onChange(toggleSlots(field.value, preset))}
          />
        ))}
      </Row>
      <AppText variant="small" color="muted" aria-live="polite">
        {counted(field.value.length, 'time')} a week selected
      </AppText>
    </>
  );
}
