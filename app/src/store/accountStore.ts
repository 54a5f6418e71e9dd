import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

let owner: string | null = null;
const stores: { reset(): void; load(): Promise<void> | void }[] = [];

const ownersStorage: StateStorage = {
  getItem: (name) => owner && AsyncStorage.getItem(`${owner}:${name}`),
  setItem: (name, value) =>
    owner && AsyncStorage.setItem(`${owner}:${name}`, value),
  removeItem: (name) => owner && AsyncStorage.removeItem(`${owner}:${name}`),
};

/** A zustand store that survives a restart, and that no other account on the phone sees. */
export function accountStore<State extends object>(
  name: string,
  initial: State
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => ownersStorage),
      skipHydration: true,
    })
  );
  stores.push({
    reset: () => store.setState(initial, true),
    load: store.persist.rehydrate,
  });
  return store;
}

export async function openAccountStores(userId: string): Promise<void> {
  owner = userId;
  await Promise.all(stores.map((store) => store.load()));
}

/** Without `erase`, what was saved waits for the same member to sign in again. */
export async function closeAccountStores({
  erase,
}: {
  erase: boolean;
}): Promise<void> {
  const prefix = `${owner}:`;
  owner = null;
  for (const store of stores) store.reset();
  if (!erase) return;

  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
