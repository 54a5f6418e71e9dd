import { useNavigation } from '@react-navigation/native';
import { LIST_NAMES } from '@repfellow/contract';

import type { MemberRoutes } from '../navigation/routes';
import { services } from '../services';
import { showToast } from '../services/toasts';
import { refreshLists } from '../store/queries';
import { type Attempt, useAttempt } from './useAttempt';

export const BLOCK_EFFECTS =
  'You won’t see each other again, your chat goes, and planned sessions are cancelled. They aren’t told that you blocked them.';

/** Blocks a member, and leaves every screen that shows them. */
export function useBlock(): Attempt<[MemberRoutes['Report']]> {
  const navigation = useNavigation();
  return useAttempt(async ({ userId, displayName, inviteCode }) => {
    await services().api.block({ userId, inviteCode });
    navigation.navigate('Tabs', undefined, { pop: true });
    showToast({ tone: 'done', text: `${displayName} is blocked.` });
    void refreshLists(...LIST_NAMES);
  });
}
