import { signOut } from '../store/login';
import { type Attempt, useAttempt } from './useAttempt';

export function useSignOut(): Attempt {
  return useAttempt(signOut);
}
