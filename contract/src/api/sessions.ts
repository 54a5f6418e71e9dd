import { z } from 'zod';

import {
  cursor,
  givenInstant,
  instant,
  nothing,
  pageOf,
  text,
  uuid,
} from '../fields';
import { LIMITS } from '../limits';
import { REMINDER_OFFSETS, SESSION_STATES } from '../vocabulary';
import { Person } from './people';
import { Gym } from './places';
import type { RouteTable } from './route';

export const Session = z.object({
  id: z.string(),
  chatId: z.string(),
  /** Whose proposal it is. Another time for a proposal makes it the mover's. */
  proposerId: z.string(),
  participantIds: z.tuple([z.string(), z.string()]),
  startAt: instant,
  durationMin: z.int(),
  timeZone: z.string(),
  /** The city whose zone that is. */
  placeName: z.string(),
  gymId: z.string().optional(),
  gym: Gym.optional(),
  workoutType: z.string(),
  notes: z.string(),
  status: z.enum(SESSION_STATES),
  doneBy: z.array(z.string()),
  /** 48 hours after the first Done. */
  doneDeadline: instant.optional(),
  reminderMin: z.record(z.string(), z.literal(REMINDER_OFFSETS)),
  /** Rises with each new time. An answer carries the one on screen. */
  revision: z.int(),
  /** Rises with every change, so that a late event never replaces a newer one. */
  version: z.int(),
  seriesId: z.string().optional(),
  series: z
    .object({
      week: z.int(),
      weeks: z.int(),
      /** The following week, which a card shows once this one went unanswered. */
      nextId: z.string().optional(),
    })
    .optional(),
  pendingMove: z.object({ startAt: instant, byId: z.string() }).optional(),
  partner: Person,
});
export type Session = z.infer<typeof Session>;

const { durationMin, seriesWeeks } = LIMITS;
const BAD_DURATION = `A session lasts ${durationMin.min} to ${durationMin.max} minutes.`;
const BAD_WEEKS = `A series runs for ${seriesWeeks.min} to ${seriesWeeks.max} weeks.`;

const startAt = givenInstant('Pick a date and time.');
const allowClash = z.boolean().optional();
const byId = z.object({ id: uuid });

export const Proposal = z.object({
  id: uuid,
  chatId: uuid,
  startAt,
  durationMin: z
    .int(BAD_DURATION)
    .min(durationMin.min, BAD_DURATION)
    .max(durationMin.max, BAD_DURATION),
  workoutType: text('The workout', { min: 1, max: LIMITS.workoutType }),
  gymId: uuid.nullish(),
  notes: text('The notes', { max: LIMITS.sessionNotes }).default(''),
  weeks: z
    .int(BAD_WEEKS)
    .min(seriesWeeks.min, BAD_WEEKS)
    .max(seriesWeeks.max, BAD_WEEKS)
    .nullish(),
  allowClash,
});

/** What the editor opens with. */
export const PlanHints = z.object({
  partner: Person,
  /** The next three starts when both are free. */
  suggestions: z.array(instant),
  /** A start for "Train today", while the day still has room for one. */
  todayAt: instant.nullable(),
  /** My city's zone and name, which a session without a gym takes. */
  timeZone: z.string(),
  placeName: z.string(),
  gym: Gym.nullable(),
  /** The pair's home gyms and the one they last used. */
  gyms: z.array(Gym),
  durationMin: z.int(),
  workoutType: z.string(),
  /** With `repeatOf`: that session again, at its next weekday and time. */
  repeat: z
    .object({ startAt: instant, notes: z.string(), weeks: z.int().nullable() })
    .nullable(),
});
export type PlanHints = z.infer<typeof PlanHints>;

export const Agenda = z.object({
  /** My city's zone, and the start of this ISO week in it. */
  timeZone: z.string(),
  weekStart: instant,
  /** This week's open proposals, confirmed and completed sessions, by start. */
  thisWeek: z.array(Session),
  /** Those of them that count toward my weekly bonus. */
  completedThisWeek: z.int(),
  /** Proposals (a series once) and moves that wait for my answer. */
  awaitingAnswer: z.array(Session),
  awaitingDone: z.array(Session),
});
export type Agenda = z.infer<typeof Agenda>;

const answer = {
  method: 'POST',
  input: byId.extend({ revision: z.int(), allowClash }),
  output: Session,
} as const;

export const sessionRoutes = {
  getPlanHints: {
    method: 'GET',
    path: '/chats/:id/plan',
    summary: 'Suggested times and defaults for a session with this buddy.',
    input: byId.extend({ repeatOf: uuid.optional() }),
    output: PlanHints,
  },
  proposeSession: {
    method: 'POST',
    path: '/sessions',
    summary: 'Propose a session, or a weekly series (which gives its first).',
    rateLimit: 'plans',
    input: Proposal,
    output: Session,
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'My upcoming or past sessions, nearest first.',
    input: z.object({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
      cursor,
    }),
    output: pageOf(Session),
  },
  getAgenda: {
    method: 'GET',
    path: '/agenda',
    summary: 'This week’s progress, and what waits for me.',
    input: nothing,
    output: Agenda,
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One of my sessions.',
    input: byId,
    output: Session,
  },
  getCalendarFile: {
    method: 'GET',
    path: '/sessions/:id/calendar',
    summary: 'The session as an .ics file.',
    produces: 'text/calendar',
    input: byId,
    output: z.string(),
  },
  confirmSession: {
    ...answer,
    path: '/sessions/:id/confirm',
    summary: 'Accept a proposal, its whole series, or a pending move.',
  },
  declineSession: {
    ...answer,
    path: '/sessions/:id/decline',
    summary: 'Decline a proposal, its whole series, or a pending move.',
  },
  moveSession: {
    method: 'POST',
    path: '/sessions/:id/move',
    summary: 'Suggest another time.',
    rateLimit: 'plans',
    input: byId.extend({ startAt, allowClash }),
    output: Session,
  },
  cancelSession: {
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session, and optionally the later weeks of its series.',
    input: byId.extend({ andLater: z.boolean().optional() }),
    output: Session,
  },
  markDone: {
    method: 'POST',
    path: '/sessions/:id/done',
    summary: 'Say that I did a session that has ended.',
    input: byId,
    output: Session,
  },
  setReminder: {
    method: 'PUT',
    path: '/sessions/:id/reminder',
    summary: 'Choose how long before the start I am reminded.',
    input: byId.extend({ minutes: z.literal(REMINDER_OFFSETS) }),
    output: Session,
  },
} satisfies RouteTable;
