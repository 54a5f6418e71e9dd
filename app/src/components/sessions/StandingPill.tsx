import type { ReactElement } from 'react';
import type { Session, Standing } from '@repfellow/contract';

import { InfoPill, type PillTone } from '../ui';
import { useStanding } from './useStanding';

const PILLS: Record<Standing, { label: string; tone: PillTone }> = {
  needs_my_answer: { label: 'Needs your answer', tone: 'waiting' },
  needs_their_answer: { label: 'Proposed', tone: 'waiting' },
  not_answered: { label: 'Not answered', tone: 'plain' },
  confirmed: { label: 'Confirmed', tone: 'good' },
  move_needs_my_answer: { label: 'Confirmed', tone: 'good' },
  move_needs_their_answer: { label: 'Confirmed', tone: 'good' },
  needs_my_done: { label: 'Did you train?', tone: 'waiting' },
  needs_their_done: { label: 'Marked Done', tone: 'good' },
  completed: { label: 'Completed', tone: 'good' },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

export function StandingPill({ session }: { session: Session }): ReactElement {
  return <InfoPill {...PILLS[useStanding(session)]} />;
}
