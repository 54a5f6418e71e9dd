import type { ModerationStep, ReportReason } from '@repfellow/contract';

import { showMoment } from '../../utils/dates';

export const REASON_NAMES: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  fake_profile: 'Fake profile',
  no_show: 'No-show',
  other: 'Other',
};

const DEEDS = {
  dismiss: 'Report dismissed',
  hide: 'Hidden',
  suspend: 'Suspended',
  restore: 'Restored',
};

/** "Suspended by Sam", "Hidden automatically". */
export function describeStep({
  action,
  moderatorName,
}: ModerationStep): string {
  return `${DEEDS[action]} ${moderatorName ? `by ${moderatorName}` : 'automatically'}`;
}

export function showStamp(instant: string): string {
  return showMoment(instant, { dateStyle: 'medium', timeStyle: 'short' });
}
