import { useNavigation } from '@react-navigation/native';
import { LIMITS, type Person } from '@repfellow/contract';

import { services } from '../services';
import { showToast } from '../services/toasts';
import { confirm } from '../store/prompts';
import { refreshLists } from '../store/queries';
import { type Attempt, useAttempt } from './useAttempt';

interface Answerable {
  id: string;
  user: Pick<Person, 'displayName'>;
}

export function useRequestAnswers({
  id,
  user,
}: Answerable): Record<'accept' | 'decline' | 'withdraw', Attempt> {
  const navigation = useNavigation();

  const accept = useAttempt(async () => {
    const { chatId = '' } = await services().api.acceptRequest({ id });
    showToast({
      tone: 'done',
      text: `You and ${user.displayName} are now buddies.`,
      action: {
        label: 'Say hello',
        onPress: () => navigation.navigate('Chat', { chatId }),
      },
    });
    await refreshLists('requests', 'members', 'buddies');
  });
  const decline = useAttempt(async () => {
    await services().api.declineRequest({ id });
    showToast({
      tone: 'done',
      text: `Declined. ${user.displayName} isn’t notified.`,
    });
    await refreshLists('requests', 'members');
  });
  const withdraw = useAttempt(async () => {
    await services().api.withdrawRequest({ id });
    await refreshLists('requests', 'members');
  });

  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: 'Withdraw your request?',
      body: `You can ask ${user.displayName} again in ${LIMITS.retryAfterLapseDays} days.`,
      action: 'Withdraw request',
    });
    if (agreed) await withdraw.run();
  }

  return { accept, decline, withdraw: { ...withdraw, run: askToWithdraw } };
}
