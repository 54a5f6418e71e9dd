import type { Agenda, Page, PlanHints, Session } from '@repfellow/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { services } from '../services';
import { type ListKey, queryClient, usePagedQuery } from './queries';

type Pages = InfiniteData<Page<Session>>;

const AGENDA = ['sessions', 'agenda'] as const;
const LISTS = ['sessions', 'list'] as const;
const sessionKey = (id: string): ListKey => ['sessions', 'one', id];

export function useSessionList(
  when: 'upcoming' | 'past'
): UseInfiniteQueryResult<Session[]> {
  return usePagedQuery({
    queryKey: [...LISTS, when],
    fetchPage: (cursor) => services().api.listSessions({ when, cursor }),
    keyOf: ({ id }) => id,
    saved: true,
  });
}

export function useAgenda(): UseQueryResult<Agenda> {
  return useQuery({
    queryKey: AGENDA,
    queryFn: () => services().api.getAgenda(),
    meta: { saved: true },
  });
}

export function useWaitingCount(): number {
  const agenda = useAgenda().data;
  return agenda ? agenda.awaitingAnswer.length + agenda.awaitingDone.length : 0;
}

/** Not saved, or a chat's cards would crowd the lists off the phone. Offline it draws on those lists. */
export function useSession(id: string): UseQueryResult<Session> {
  return useQuery({
    queryKey: sessionKey(id),
    queryFn: async () => orNewer(await services().api.getSession({ id })),
    initialData: () => findInLists(id),
    initialDataUpdatedAt: 0,
  });
}

/** Dropped when its form closes, so that the next never opens on old suggestions. */
export function usePlanHints(
  chatId: string,
  repeatOf?: string
): UseQueryResult<PlanHints> {
  return useQuery({
    queryKey: ['sessions', 'hints', chatId, repeatOf],
    queryFn: () => services().api.getPlanHints({ id: chatId }),
    gcTime: 0,
  });
}

/** Shows a changed session wherever it is on screen, ahead of the lists' refresh. */
export function rememberSession(changed: Session): void {
  const swap = (sessions: Session[]): Session[] =>
    sessions.map((known) =>
      known.id === changed.id && known.version <= changed.version
        ? changed
        : known
    );

  queryClient.setQueryData(sessionKey(changed.id), orNewer(changed));
  queryClient.setQueryData<Agenda>(
    AGENDA,
    (agenda) =>
      agenda && {
        ...agenda,
        awaitingAnswer: swap(agenda.awaitingAnswer),
        awaitingDone: swap(agenda.awaitingDone),
      }
  );
  queryClient.setQueriesData<Pages>(
    { queryKey: LISTS },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: swap(page.items) })),
      }
  );
  // A write marks a list as fresh, though the session may belong in the other now.
  void queryClient.invalidateQueries({ queryKey: LISTS, refetchType: 'none' });
}

export function followSessions(): () => void {
  return services().chat.on('session_card', rememberSession);
}

/** Events and answers can overtake each other. */
function orNewer(session: Session): Session {
  const known = queryClient.getQueryData<Session>(sessionKey(session.id));
  return known && known.version > session.version ? known : session;
}

function findInLists(id: string): Session | undefined {
  const agenda = queryClient.getQueryData<Agenda>(AGENDA);
  return queryClient
    .getQueriesData<Pages>({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .concat(agenda?.awaitingAnswer ?? [], agenda?.awaitingDone ?? [])
    .filter((session) => session.id === id)
    .sort((a, b) => b.version - a.version)[0];
}
