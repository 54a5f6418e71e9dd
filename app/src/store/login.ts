import { isRefusal, type Login } from '@repfellow/contract';
import { create } from 'zustand';

import { services } from '../services';
import { dropToken, serverLink } from '../services/api/link';
import type { SavedLogin } from '../services/auth';
import { hideToast } from '../services/toasts';
import { closeAccountStores, openAccountStores } from './accountStore';
import { rememberMe } from './me';
import { dismissPrompt } from './prompts';
import { openSavedAnswers } from './savedAnswers';

interface LoginState {
  /** False until the saved login has been looked for. */
  restored: boolean;
  userId: string | null;
}

export const useLogin = create<LoginState>(() => ({
  restored: false,
  userId: null,
}));

let closeSavedAnswers: (() => void) | undefined;
/** The member has asked to go. The socket may hear that they have before the call answers. */
let parting = false;

async function openAccount({ token, userId }: SavedLogin): Promise<void> {
  [closeSavedAnswers] = await Promise.all([
    openSavedAnswers(userId),
    openAccountStores(userId),
  ]);
  serverLink.setState({ token });
}

/** Opens the saved account, with no network call. */
export async function restoreLogin(): Promise<void> {
  // A keychain entry can be unreadable, as after restoring a backup.
  const saved = await services()
    .vault.read()
    .catch(() => null);
  if (saved) await openAccount(saved);
  useLogin.setState({ restored: true, userId: saved?.userId ?? null });
}

export async function enterAccount({ token, user }: Login): Promise<void> {
  // A Retry that was offered to one account must not act for the next.
  hideToast();
  const saved = { token, userId: user.id };
  await services().vault.write(saved);
  await openAccount(saved);
  rememberMe(user);
  useLogin.setState({ userId: user.id });
}

/** Goes to Welcome. `erase` also removes the account's cache and queue from the phone. */
export async function leaveAccount({
  erase,
}: {
  erase: boolean;
}): Promise<void> {
  useLogin.setState({ userId: null });
  serverLink.setState({ token: null });
  dismissPrompt();
  closeSavedAnswers?.();
  await Promise.all([closeAccountStores({ erase }), services().vault.clear()]);
}

/** Ends the login on the server with `farewell`, and only then erases the account from the phone. */
export async function partWithAccount(
  farewell: () => Promise<unknown>
): Promise<void> {
  const { token } = serverLink.getState();
  parting = true;
  try {
    await farewell();
    dropToken(token);
  } finally {
    parting = false;
  }
}

export function signOut(): Promise<void> {
  return partWithAccount(() =>
    services()
      .auth.signOut()
      .catch((error: unknown) => {
        // A token that has already ended is what was asked for.
        if (!isRefusal(error, 'unauthenticated')) throw error;
      })
  );
}

// After a 401 the queue stays, to resume when the same member signs in.
serverLink.subscribe(({ token }) => {
  if (!token && useLogin.getState().userId)
    void leaveAccount({ erase: parting });
});
