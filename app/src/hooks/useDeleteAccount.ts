import { services } from '../services';
import { showToast } from '../services/toasts';
import { partWithAccount } from '../store/login';
import { confirm } from '../store/prompts';
import { type Attempt, useAttempt } from './useAttempt';

export function useDeleteAccount(): Attempt {
  const deletion = useAttempt(async () => {
    await partWithAccount(() => services().auth.deleteAccount());
    showToast({ tone: 'done', text: 'Your account is deleted.' });
  });

  async function askFirst(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      body: 'You lose your profile, photos, buddies and points, and your planned sessions are cancelled. Buddies keep your messages, under “Former member”. This can’t be undone.',
      action: 'Delete my account',
      dismiss: 'Keep my account',
    });
    if (agreed) await deletion.run();
  }

  return { ...deletion, run: askFirst };
}
