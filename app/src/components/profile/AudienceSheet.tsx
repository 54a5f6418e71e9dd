import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  type Audience,
  AUDIENCES,
  type Gender,
  GENDERS,
  LIMITS,
  type Me,
} from '@repfellow/contract';

import { useSubmit } from '../../hooks/useSubmit';
import { services } from '../../services';
import { useIsAhead } from '../../store/clock';
import { rememberMe, useMe } from '../../store/me';
import { showDay } from '../../utils/dates';
import { Sheet } from '../layout';
import { metroName } from '../places/describe';
import { AppText, Chip, ChipGroup, PillButton } from '../ui';
import { RadioRows } from './RadioRows';

const AUDIENCE_DETAILS: Record<Audience, string> = {
  everyone: 'And in the cities nearby.',
  same_gender: 'You also see only your gender.',
  nobody: 'Buddies, open requests and your invite link still work.',
};

const GENDER_NAMES: Record<Gender, string> = {
  woman: 'Woman',
  man: 'Man',
  non_binary: 'Non-binary',
};

export function audienceNames({ city }: Me): Record<Audience, string> {
  return {
    everyone: city ? `Everyone in ${metroName(city)}` : 'Everyone',
    same_gender: 'Only my gender',
    nobody: 'Nobody (paused)',
  };
}

export function AudienceSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const me = useMe();
  const locked = useIsAhead(me.genderLockedUntil);
  const form = useForm({
    defaultValues: { findableBy: me.findableBy, gender: me.gender },
  });
  const { control } = form;
  const { field: audience } = useController({
    control,
    name: 'findableBy',
    rules: { deps: 'gender' },
  });
  const { field: gender, fieldState } = useController({
    control,
    name: 'gender',
  });
  const save = useSubmit(form, async (choice) => {
    rememberMe(await services().api.setVisibility(choice));
    onClose();
  });

  return (
    <Sheet
      title="Who can find me"
      onClose={onClose}
      footer={<PillButton label="Save" busy={save.busy} onPress={save.run} />}
    >
      <RadioRows
        label="Who can find me"
        options={AUDIENCES.map((value) => ({
          value,
          title: audienceNames(me)[value],
          detail: AUDIENCE_DETAILS[value],
        }))}
        value={audience.value}
        onChange={audience.onChange}
      />
      <ChipGroup
        label="My gender"
        note={audience.value === 'same_gender' ? 'Needed' : 'Optional'}
        error={fieldState.error?.message}
      >
        {GENDERS.map((value) => (
          <Chip
            key={value}
            label={GENDER_NAMES[value]}
            selected={value === gender.value}
            disabled={locked}
            onPress={() =>
              gender.onChange(value === gender.value ? null : value)
            }
          />
        ))}
      </ChipGroup>
      <AppText variant="small" color="muted">
        Gender is self-declared: we don’t check it, and profiles don’t show it.{' '}
        {locked && me.genderLockedUntil
          ? `You can change yours again on ${showDay(me.genderLockedUntil)}.`
          : `Once saved, it can’t be changed for ${LIMITS.genderChangeDays} days.`}
      </AppText>
    </Sheet>
  );
}
