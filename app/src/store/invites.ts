import { Linking } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { services } from '../services';
import { queryClient } from './queries';

const OWN_INVITE = ['me', 'invite'] as const;

/** A link that has yet to be followed. It belongs to the phone, since it may come before the account. */
export const useWaitingInvite = create<{ link: string | null }>()(
  persist(() => ({ link: null as string | null }), {
    name: 'waitingInvite',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

export function forgetWaitingInvite(): void {
  useWaitingInvite.setState({ link: null });
}

export function watchInviteLinks(): () => void {
  const restored = useWaitingInvite.persist.rehydrate();
  async function keep(link: string | null): Promise<void> {
    await restored;
    if (link?.includes('/invite/')) useWaitingInvite.setState({ link });
  }

  void Linking.getInitialURL().then(keep);
  const subscription = Linking.addEventListener(
    'url',
    ({ url }) => void keep(url)
  );
  return () => subscription.remove();
}

export function useOwnInvite(): UseQueryResult<{ code: string }> {
  return useQuery({
    queryKey: OWN_INVITE,
    queryFn: () => services().api.getInvite(),
    meta: { saved: true },
  });
}

export async function renewInvite(): Promise<void> {
  queryClient.setQueryData(OWN_INVITE, await services().api.renewInvite());
}
