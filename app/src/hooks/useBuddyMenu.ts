import { useNavigation } from '@react-navigation/native';
import type { ChatSummary, Person } from '@repfellow/contract';

import { services } from '../services';
import { confirm, type MenuEntry, showMenu } from '../store/prompts';
import { refreshLists } from '../store/queries';
import { useAttempt } from './useAttempt';
import { useSafetyMenu } from './useSafetyMenu';

/** Opens the menu of a buddy, or the shorter one of a past chat. */
export function useBuddyMenu(): (chat: ChatSummary) => void {
  const navigation = useNavigation();
  const safetyEntries = useSafetyMenu();
  const remove = useAttempt(async (userId: string) => {
    await services().api.removeBuddy({ userId });
    await refreshLists('buddies', 'sessions');
  });

  async function askToRemove({ id, displayName }: Person): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${displayName}?`,
      body: 'Your planned sessions are cancelled. You can both still read the chat, but not write in it.',
      action: 'Remove',
    });
    if (agreed) await remove.run(id);
  }

  const buddyEntries = ({ chatId, user }: ChatSummary): MenuEntry[] => [
    {
      label: 'View profile',
      onPress: () => navigation.navigate('MemberProfile', { userId: user.id }),
    },
    {
      label: 'Plan workout',
      onPress: () => navigation.navigate('SessionEditor', { chatId }),
    },
    { label: 'Remove buddy', onPress: () => askToRemove(user) },
  ];

  return (chat) =>
    void showMenu(chat.user.displayName, [
      ...(chat.open ? buddyEntries(chat) : []),
      ...safetyEntries(chat.user),
    ]);
}
