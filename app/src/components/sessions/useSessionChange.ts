import { isRefusal, type Session } from '@repfellow/contract';

import { type Attempt, useAttempt } from '../../hooks/useAttempt';
import { refreshLists } from '../../store/queries';
import { rememberSession } from '../../store/sessions';

/** An attempt whose answer is a session, or nothing if the member backed out. */
export function useSessionChange<Args extends unknown[]>(
  change: (...args: Args) => Promise<Session | undefined>
): Attempt<Args> {
  return useAttempt(async (...args: Args) => {
    try {
      const changed = await change(...args);
      if (changed) rememberSession(changed);
    } catch (error) {
      // The button was drawn from a session that has changed since.
      if (isRefusal(error, 'invalid_state'))
        void refreshLists('sessions', 'members');
      throw error;
    }
  });
}
