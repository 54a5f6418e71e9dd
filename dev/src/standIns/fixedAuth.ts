import type { AuthClient } from '@repfellow/app/src/services/auth';
import type { Login } from '@repfellow/contract';

import { SAMPLE_ME } from './samples';

export const FIXED_LOGIN: Login = { token: 'fixed-token', user: SAMPLE_ME };

export interface FixedAuth extends AuthClient {
  /** While it is set, every call rejects with it. */
  failure: Error | null;
}

/** Lets anyone in, with one token and one member. */
export function fixedAuth(): FixedAuth {
  function answer<Output>(output: Output): () => Promise<Output> {
    return async () => {
      if (auth.failure) throw auth.failure;
      return output;
    };
  }

  const auth: FixedAuth = {
    failure: null,
    signUp: answer({ ticket: 'fixed-ticket' }),
    verifySignUp: answer(FIXED_LOGIN),
    requestReset: answer({ ticket: 'fixed-ticket' }),
    verifyReset: answer(FIXED_LOGIN),
    signIn: answer(FIXED_LOGIN),
    signInWithProvider: answer(FIXED_LOGIN),
    signOut: answer({}),
    deleteAccount: answer({}),
  };
  return auth;
}
