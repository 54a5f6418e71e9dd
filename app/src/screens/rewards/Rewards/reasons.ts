import type { PointReason } from '@repfellow/contract';

import type { IconName } from '../../../components/ui';

export const REASON_LOOKS: Record<
  PointReason,
  { icon: IconName; title: string; terms: string }
> = {
  session_completed: {
    icon: 'barbell-outline',
    title: 'A completed session',
    terms: 'Up to two a day.',
  },
  streak_week: {
    icon: 'flame-outline',
    title: 'Three in one week',
    terms: 'Monday to Sunday.',
  },
  first_buddy: {
    icon: 'people-outline',
    title: 'Your first buddy',
    terms: 'When a request is accepted.',
  },
};
