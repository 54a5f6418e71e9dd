import {
  badgesAt,
  isUpcoming,
  openActions,
  POINTS,
  type Session,
  type SessionAction,
  type sessionRoutes,
  type SessionStep,
  transition,
} from '@repfellow/contract';
import { addDays, isSameISOWeek, startOfISOWeek } from 'date-fns';

import { SAMPLE_CITY } from '../samples';
import { type Answers, byId, found, type Records } from './records';

const PLACE = { timeZone: SAMPLE_CITY.timeZone, placeName: SAMPLE_CITY.name };

/** The contract's state machine decides every step. */
export function sessionAnswers({
  me,
  chats,
  sessions,
  points,
}: Records): Pick<Answers, keyof typeof sessionRoutes | 'getRewards'> {
  const partnerIn = (id: string): Session['partner'] =>
    found(chats.find(({ chatId }) => chatId === id)).user;
  const openTo = (action: SessionAction): Session[] =>
    sessions.filter((session) =>
      openActions(session, me.id, new Date()).includes(action)
    );

  function take(id: string, step: SessionStep): Session {
    const session = byId(sessions, id);
    const after = transition(session, step, new Date());
    if (after.status === 'completed' && session.status !== 'completed') {
      points.unshift({
        id,
        reason: 'session_completed',
        points: POINTS.session_completed,
        createdAt: new Date().toISOString(),
      });
      me.points += POINTS.session_completed;
    }
    return Object.assign(session, after, { version: session.version + 1 });
  }

  return {
    getPlanHints: ({ id }) => ({
      ...PLACE,
      partner: partnerIn(id),
      suggestions: [1, 2, 3].map((days) =>
        addDays(new Date(), days).toISOString()
      ),
      todayAt: null,
      repeat: null,
      gym: me.gym,
      gyms: [],
      durationMin: 60,
      workoutType: 'Full body',
    }),
    proposeSession({ gymId, ...plan }) {
      const partner = partnerIn(plan.chatId);
      sessions.push({
        ...plan,
        ...PLACE,
        partner,
        gymId: gymId ?? undefined,
        proposerId: me.id,
        participantIds: [me.id, partner.id],
        status: 'proposed',
        doneBy: [],
        reminderMin: {},
        revision: 1,
        version: 1,
      });
      return byId(sessions, plan.id);
    },
    listSessions: ({ when }) => ({
      items: sessions.filter(
        (session) => isUpcoming(session, new Date()) === (when === 'upcoming')
      ),
    }),
    getAgenda() {
      const thisWeek = sessions.filter(({ startAt }) =>
        isSameISOWeek(startAt, new Date())
      );
      return {
        ...PLACE,
        thisWeek,
        weekStart: startOfISOWeek(new Date()).toISOString(),
        completedThisWeek: thisWeek.filter(
          ({ status }) => status === 'completed'
        ).length,
        awaitingAnswer: openTo('confirm'),
        awaitingDone: openTo('done'),
      };
    },
    getSession: ({ id }) => byId(sessions, id),
    getCalendarFile: ({ id }) => `UID:${byId(sessions, id).id}`,
    confirmSession: ({ id, revision }) =>
      take(id, { type: 'confirm', byId: me.id, revision }),
    declineSession: ({ id, revision }) =>
      take(id, { type: 'decline', byId: me.id, revision }),
    moveSession: ({ id, startAt }) =>
      take(id, { type: 'move', byId: me.id, startAt }),
    cancelSession: ({ id }) => take(id, { type: 'cancel', byId: me.id }),
    markDone: ({ id }) => take(id, { type: 'done', byId: me.id }),
    setReminder: ({ id, minutes }) =>
      Object.assign(byId(sessions, id), { reminderMin: { [me.id]: minutes } }),
    getRewards: () => ({
      items: points,
      points: me.points,
      badges: badgesAt(me.points),
    }),
  };
}
