import * as SecureStore from 'expo-secure-store';

import { secureVault } from '../../src/services/device/vault';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const LOGIN = { token: 'secret', userId: 'kim' };

test('a login is kept until it is cleared', async () => {
  expect(await secureVault.read()).toBeNull();
  await secureVault.write(LOGIN);
  expect(await secureVault.read()).toEqual(LOGIN);
  await secureVault.clear();
  expect(await secureVault.read()).toBeNull();
});

test('it is stored as text under a key that the library allows, and stays out of backups', async () => {
  await secureVault.write(LOGIN);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    expect.any(String),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }
  );
});
