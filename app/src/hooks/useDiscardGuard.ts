import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirm } from '../store/prompts';

export function mayDiscard(what: string): Promise<boolean> {
  return confirm({
    title: `Discard ${what}?`,
    body: 'What you entered will be lost.',
    action: 'Discard',
    dismiss: 'Keep editing',
  });
}

/** Asks before any way back loses unsaved input. What it gives leaves without asking, for after a save. */
export function useDiscardGuard(what: string, unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await mayDiscard(what)))
      navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    // A toast's Retry can save after the member has left.
    if (navigation.isFocused()) navigation.goBack();
  };
}
