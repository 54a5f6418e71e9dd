import type { Feature } from '../../feature';
import { eraseAccount } from './deletion';
import { requestReset, verifyReset } from './reset';
import { signIn } from './signIn';
import { signOut } from './signOut';
import { signUp, verifySignUp } from './signUp';
import { signInWithProvider } from './social';
import { sweepLogins } from './sweep';

export const accounts: Feature = {
  routes: {
    signUp,
    verifySignUp,
    signIn,
    signInWithProvider,
    requestReset,
    verifyReset,
    signOut,
    deleteAccount: eraseAccount,
  },
  jobs: [sweepLogins],
};
