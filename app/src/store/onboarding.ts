import type { Me } from '@repfellow/contract';

import { accountStore } from './accountStore';
import { draftOf, type ProfileDraft } from './profile';

const STAGES = [1, 2, 3, 4, 'photos'] as const;
type Stage = (typeof STAGES)[number];

interface Progress {
  stage: Stage | null;
  draft: ProfileDraft | null;
  reachedPhotos: boolean;
  pushesPutOff: boolean;
}

const NOT_STARTED: Progress = {
  stage: null,
  draft: null,
  reachedPhotos: false,
  pushesPutOff: false,
};
const useProgress = accountStore('onboarding', NOT_STARTED);

/** The first photo finishes the profile, but onboarding stays until the member leaves it. */
export function useOnboardingOpen(me: Me | undefined): boolean {
  return useProgress((state) => state.reachedPhotos) || !me?.profileComplete;
}

/** On a new phone, a member whose answers are saved goes on from Photos. */
export function useOnboardingStage(me: Me): Stage {
  return useProgress((state) => state.stage) ?? (me.city ? 'photos' : 1);
}

export function leaveStage(stage: Stage, direction: 1 | -1): void {
  useProgress.setState({
    stage: STAGES[STAGES.indexOf(stage) + direction] ?? stage,
  });
}

export function onboardingDraft(me: Me): ProfileDraft {
  return useProgress.getState().draft ?? draftOf(me);
}

export function keepOnboardingDraft(draft: ProfileDraft): void {
  useProgress.setState({ draft });
}

export function holdOnboardingOpen(): void {
  useProgress.setState({ reachedPhotos: true });
}

export function usePushesPutOff(): boolean {
  return useProgress((state) => state.pushesPutOff);
}

export function putOffPushes(): void {
  useProgress.setState({ pushesPutOff: true });
}

export function closeOnboarding(): void {
  useProgress.setState(NOT_STARTED);
}
