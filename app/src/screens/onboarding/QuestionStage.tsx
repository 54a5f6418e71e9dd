import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepFrame, TopBar } from '../../components/layout';
import { PROFILE_STEPS, type StepNumber } from '../../components/profile/steps';
import { useStepForm } from '../../components/profile/steps/useStepForm';
import { PillButton, StepBar } from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import { useMe } from '../../store/me';
import {
  keepOnboardingDraft,
  leaveStage,
  onboardingDraft,
} from '../../store/onboarding';
import { saveProfile } from '../../store/profile';
import { confirm } from '../../store/prompts';
import { space } from '../../theme';

const STEP_COUNT = Object.keys(PROFILE_STEPS).length;

export function QuestionStage({
  number,
}: {
  number: StepNumber;
}): ReactElement {
  const step = PROFILE_STEPS[number];
  const signOut = useSignOut();
  const { form, submit, problem } = useStepForm(
    step,
    onboardingDraft(useMe()),
    async (draft) => {
      keepOnboardingDraft(draft);
      if (number === STEP_COUNT) await saveProfile(draft);
      leaveStage(number, 1);
    }
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => keepOnboardingDraft(values),
      }),
    [form]
  );

  async function askToSignOut(): Promise<void> {
    const sure = await confirm({
      title: 'Sign out?',
      body: 'Your account stays, but answers that aren’t saved yet are removed from this phone.',
      action: 'Sign out',
    });
    if (sure) await signOut.run();
  }

  const progress = `Step ${number} of ${STEP_COUNT}`;
  return (
    <StepFrame
      header={
        <>
          <TopBar
            title={progress}
            onBack={number === 1 ? askToSignOut : () => leaveStage(number, -1)}
          />
          <View style={styles.progress}>
            <StepBar label={progress} filled={number} total={STEP_COUNT} />
          </View>
        </>
      }
      title={step.title}
      lead={step.lead}
      action={{ label: 'Continue', ...submit }}
      problem={problem}
    >
      <step.Fields control={form.control} />
      {number === 1 && (
        <PillButton
          kind="link"
          label="Sign out"
          busy={signOut.busy}
          onPress={askToSignOut}
          style={styles.signOut}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.md, paddingBottom: space.md },
  signOut: { alignSelf: 'center' },
});
