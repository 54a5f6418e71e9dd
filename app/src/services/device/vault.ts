import * as SecureStore from 'expo-secure-store';

import type { LoginVault, SavedLogin } from '../auth';

const KEY = 'login';

export const secureVault: LoginVault = {
  read: async () =>
    JSON.parse(
      (await SecureStore.getItemAsync(KEY)) ?? 'null'
    ) as SavedLogin | null,
  write: (login) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(login), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
