import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { LIMITS, type PlanHints } from '@repfellow/contract';

import { Screen, TopBar } from '../../../components/layout';
import { AppText, BoundTextField, PillButton } from '../../../components/ui';
import { durationPresets, type PlanPurpose } from './planValues';
import { PresetField } from './PresetField';
import { usePlan } from './usePlan';
import { WhenAndWhere } from './WhenAndWhere';

const { min, max } = LIMITS.durationMin;

interface Props {
  /** Only the first counts, so that no choice changes under a thumb. */
  firstHints: PlanHints;
  purpose: PlanPurpose;
}

export function PlanForm({ firstHints, purpose }: Props): ReactElement {
  const [hints] = useState(firstHints);
  const { control, workouts, propose } = usePlan(hints, purpose);
  const weeks = useWatch({ control, name: 'weeks' });
  const { errors } = useFormState({ control });

  return (
    <Screen
      header={<TopBar title={`Plan with ${hints.partner.displayName}`} />}
      footer={
        <>
          {/* These fields can't take the focus, and may have scrolled out of sight. */}
          {(errors.startAt || errors.weeks) && (
            <AppText variant="small" color="error" center>
              Check the date and time at the top.
            </AppText>
          )}
          <PillButton
            label={weeks ? `Propose ${weeks} sessions` : 'Propose session'}
            busy={propose.busy}
            onPress={propose.run}
          />
        </>
      }
    >
      {purpose.today && !hints.todayAt && (
        <AppText color="waiting">Today has no room left for a session.</AppText>
      )}
      <WhenAndWhere control={control} hints={hints} />
      <PresetField
        control={control}
        name="durationMin"
        title="Duration"
        presets={durationPresets(hints)}
        unit="min"
        other={{
          label: 'Duration in minutes',
          placeholder: `${min} to ${max} minutes`,
          inputMode: 'numeric',
        }}
      />
      <PresetField
        control={control}
        name="workoutType"
        title="Workout"
        presets={workouts}
        other={{
          label: 'Name of the workout',
          placeholder: 'Hill sprints, sparring…',
          limit: LIMITS.workoutType,
        }}
      />
      <BoundTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What you’ll do, where to meet (optional)"
        multiline
        limit={LIMITS.sessionNotes}
      />
    </Screen>
  );
}
