import type { ShareSheet } from '@repfellow/app/src/services/sharing';
import { showToast } from '@repfellow/app/src/services/toasts';

export const browserShareSheet: ShareSheet = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast({ tone: 'done', text: 'Copied, ready to paste.' });
  },
  async shareCalendarFile(contents) {
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(contents)}`;
    link.download = 'workout.ics';
    link.click();
  },
};
