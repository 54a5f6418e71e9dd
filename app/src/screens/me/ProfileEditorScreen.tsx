import { type ReactElement, useRef } from 'react';
import { usePreventRemove } from '@react-navigation/native';

import { TopBar } from '../../components/layout';
import { StepFrame } from '../../components/profile/StepFrame';
import { PROFILE_STEPS } from '../../components/profile/steps';
import { useStepForm } from '../../components/profile/steps/useStepForm';
import type { MemberScreenProps } from '../../navigation/routes';
import { useMe } from '../../store/me';
import { draftOf, saveProfile } from '../../store/profile';
import { confirm } from '../../store/prompts';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  body: 'They aren’t saved yet.',
  action: 'Discard changes',
  dismiss: 'Keep editing',
};

export function ProfileEditorScreen({
  navigation,
  route,
}: MemberScreenProps<'ProfileEditor'>): ReactElement {
  const step = PROFILE_STEPS[route.params.step];
  const saved = useRef(false);
  const { form, submit, problem } = useStepForm(
    step,
    draftOf(useMe()),
    async (draft) => {
      await saveProfile(draft);
      saved.current = true;
      // A toast's Retry can save after the member has left.
      if (navigation.isFocused()) navigation.goBack();
    }
  );

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD_QUESTION)))
      navigation.dispatch(data.action);
  });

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
