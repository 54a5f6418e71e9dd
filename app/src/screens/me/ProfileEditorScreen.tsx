import { type ReactElement } from 'react';

import { StepFrame, TopBar } from '../../components/layout';
import { PROFILE_STEPS } from '../../components/profile/steps';
import { useStepForm } from '../../components/profile/steps/useStepForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { MemberScreenProps } from '../../navigation/routes';
import { useMe } from '../../store/me';
import { draftOf, saveProfile } from '../../store/profile';

export function ProfileEditorScreen({
  route,
}: MemberScreenProps<'ProfileEditor'>): ReactElement {
  const step = PROFILE_STEPS[route.params.step];
  const { form, submit, problem } = useStepForm(
    step,
    draftOf(useMe()),
    async (draft) => {
      await saveProfile(draft);
      leave();
    }
  );
  const leave = useDiscardGuard('your changes', form.formState.isDirty);

  return (
    <StepFrame
      header={<TopBar title="Edit profile" />}
      title={step.title}
      lead={step.lead}
      action={{ label: 'Save', ...submit }}
      problem={problem}
    >
      <step.Fields control={form.control} />
    </StepFrame>
  );
}
