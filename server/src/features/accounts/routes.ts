import type { Feature } from '../../feature';
import { signIn } from './signIn';
import { signOut } from './signOut';
import { signUp, verifySignUp } from './signUp';

export const accounts: Feature = {
  routes: { signUp, verifySignUp, signIn, signOut },
};
