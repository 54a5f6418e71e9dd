import type { LoginVault, SavedLogin } from '@repfellow/app/src/services/auth';

const KEY = 'login';

/** One login per tab, so that two tabs are two members. */
export const tabVault: LoginVault = {
  read: async () =>
    JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as SavedLogin | null,
  write: async (login) => sessionStorage.setItem(KEY, JSON.stringify(login)),
  clear: async () => sessionStorage.removeItem(KEY),
};
