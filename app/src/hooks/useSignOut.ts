import { signOut } from '../store/login';
import { confirm } from '../store/prompts';
import { queuedCount } from '../store/sendQueue';
import { counted } from '../utils/words';
import { type Attempt, useAttempt } from './useAttempt';

/** Signing out erases the send queue, so it asks first unless that is empty. */
export function useSignOut(): Attempt {
  return useAttempt(async () => {
    const waiting = queuedCount();
    const agreed =
      waiting === 0 ||
      (await confirm({
        title: `Sign out with ${counted(waiting, 'item')} unsent?`,
        body: 'Messages and Done marks that still wait on this phone will be lost.',
        action: 'Sign out anyway',
        dismiss: 'Stay signed in',
      }));
    if (agreed) await signOut();
  });
}
