import { useEffect } from 'react';
import {
  type Agenda,
  openActions,
  type Page,
  type PlanHints,
  type Session,
  standingOf,
} from '@repfellow/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { services } from '../services';
import { daysFrom } from '../utils/dates';
import { serverNow, useFromNow } from './clock';
import { useConnection } from './connection';
import { useMe } from './me';
import { useMissedSessions } from './missedSessions';
import {
  type ListKey,
  queryClient,
  refreshLists,
  usePagedQuery,
} from './queries';

type Pages = InfiniteData<Page<Session>>;
/** `asOf` is the server's time when it answered. */
type DatedAgenda = Agenda & { asOf: number };

const AGENDA = ['sessions', 'agenda'] as const;
const LISTS = ['sessions', 'list'] as const;
/** Each change to a session arrives as its card, so only its partner can go out of date. */
const sessionKey = (id: string): ListKey => ['members', 'session', id];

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

export function useAgenda(): UseQueryResult<DatedAgenda> {
  return useQuery({
    queryKey: AGENDA,
    queryFn: async () => ({
      ...(await services().api.getAgenda()),
      asOf: +serverNow(),
    }),
    meta: { saved: true },
  });
}

/** What waits for my answer or my Done. It follows the clock, offline too. */
export function useWaitingForMe(): Session[] {
  const me = useMe();
  const {
    awaitingAnswer = [],
    awaitingDone = [],
    thisWeek = [],
  } = useAgenda().data ?? {};
  const missed = useMissedSessions(({ ids }) => ids);
  const agreed = thisWeek.filter(({ status }) => status === 'confirmed');
  const candidates = [
    ...new Map(
      [...awaitingAnswer, ...agreed, ...awaitingDone].map((one) => [
        one.id,
        one,
      ])
    ).values(),
  ].filter(({ id }) => !missed.includes(id));

  const waitingIds = useFromNow((now) =>
    candidates
      .filter((session) =>
        openActions(session, me.id, now).some(
          (action) => action === 'confirm' || action === 'done'
        )
      )
      .map(({ id }) => id)
      .join()
  );
  return candidates.filter(({ id }) => waitingIds.includes(id));
}

/** For the tab bar, which is always there and so also keeps the lists in step with the clock. */
export function useWaitingCount(): number {
  useRefreshAsTimePasses();
  return useWaitingForMe().length;
}

/** No event tells of a session that has ended or lapsed, or of a new day. */
function useRefreshAsTimePasses(): void {
  const me = useMe();
  const agenda = useAgenda().data;
  const outdated = useFromNow((now) => {
    // Between ticks the clock lags behind a fresh answer.
    if (!agenda || +now <= agenda.asOf) return false;
    const then = new Date(agenda.asOf);
    return (
      daysFrom(then, now, agenda.timeZone) !== 0 ||
      sessionsIn(agenda).some(
        (one) => standingOf(one, me.id, then) !== standingOf(one, me.id, now)
      )
    );
  });

  useEffect(() => {
    if (outdated) void refreshLists('sessions');
  }, [outdated, agenda?.asOf]);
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
    queryFn: () => services().api.getPlanHints({ id: chatId, repeatOf }),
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
        thisWeek: swap(agenda.thisWeek),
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
  // It may belong in another list now. An open socket says so with `changed`.
  const refetchType = useConnection.getState().socketOpen ? 'none' : 'active';
  for (const queryKey of [AGENDA, LISTS])
    void queryClient.invalidateQueries({ queryKey, refetchType });
}

export function followSessions(): () => void {
  return services().chat.on('session_card', rememberSession);
}

/** Events and answers can overtake each other. */
function orNewer(session: Session): Session {
  const known = queryClient.getQueryData<Session>(sessionKey(session.id));
  return known && known.version > session.version ? known : session;
}

function sessionsIn(agenda: Agenda): Session[] {
  return [...agenda.thisWeek, ...agenda.awaitingAnswer, ...agenda.awaitingDone];
}

function findInLists(id: string): Session | undefined {
  const agenda = queryClient.getQueryData<Agenda>(AGENDA);
  return queryClient
    .getQueriesData<Pages>({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .concat(agenda ? sessionsIn(agenda) : [])
    .filter((session) => session.id === id)
    .sort((a, b) => b.version - a.version)[0];
}
