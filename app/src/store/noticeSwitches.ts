import type { NoticeSwitches } from '@repfellow/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { services } from '../services';
import { queryClient } from './queries';

const SWITCHES = ['me', 'notifications'] as const;

export function useNoticeSwitches(): UseQueryResult<NoticeSwitches> {
  return useQuery({
    queryKey: SWITCHES,
    queryFn: () => services().api.getNoticeSwitches(),
    meta: { saved: true },
  });
}

export async function setNoticeSwitch(
  name: keyof NoticeSwitches,
  on: boolean
): Promise<void> {
  const answer = await services().api.setNoticeSwitches({ [name]: on });
  await queryClient.cancelQueries({ queryKey: SWITCHES });
  // Answers to two quick taps can cross, so each sets only its own switch.
  queryClient.setQueryData<NoticeSwitches>(SWITCHES, (known = answer) => ({
    ...known,
    [name]: answer[name],
  }));
}
