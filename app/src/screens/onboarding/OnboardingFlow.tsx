import type { ReactElement } from 'react';

import { useBackButton } from '../../hooks/useBackButton';
import { useMe } from '../../store/me';
import { leaveStage, useOnboardingStage } from '../../store/onboarding';
import { PhotosStage } from './PhotosStage';
import { QuestionStage } from './QuestionStage';

/** Four steps, then Photos. The place is saved with the draft, so it is no navigator. */
export function OnboardingFlow(): ReactElement {
  const stage = useOnboardingStage(useMe());
  useBackButton(() => leaveStage(stage, -1), stage !== 1);

  return stage === 'photos' ? (
    <PhotosStage />
  ) : (
    <QuestionStage key={stage} number={stage} />
  );
}
