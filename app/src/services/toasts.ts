import { AccessibilityInfo } from 'react-native';
import { isRefusal } from '@repfellow/contract';
import { Toast } from 'toastify-react-native';

import { describeFailure } from '../utils/failures';

export interface ToastContent {
  tone: 'problem' | 'done';
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    props: content,
    visibilityTime: content.tone === 'problem' ? 10_000 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.text].join(' ')
  );
}

export function hideToast(): void {
  Toast.hide();
}

/** A refusal would only be repeated, so it gets no Retry. */
export function showFailure(error: unknown, retry?: () => void): void {
  showToast({
    tone: 'problem',
    text: describeFailure(error),
    action:
      retry && !isRefusal(error)
        ? { label: 'Retry', onPress: retry }
        : undefined,
  });
}
