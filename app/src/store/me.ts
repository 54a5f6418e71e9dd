import { createContext, useContext } from 'react';
import type { Me } from '@repfellow/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { services } from '../services';
import { queryClient } from './queries';

const ME = ['me'] as const;

export function useMeQuery(): UseQueryResult<Me> {
  return useQuery({
    queryKey: ME,
    queryFn: () => services().api.getMe(),
    meta: { saved: true },
  });
}

/** Takes the answer of any call that gives the member back. */
export function rememberMe(me: Me): void {
  queryClient.setQueryData(ME, me);
}

export const MeContext = createContext<Me | null>(null);

/** The signed-in member, on any screen behind the sign-in. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in member.');
  return me;
}
