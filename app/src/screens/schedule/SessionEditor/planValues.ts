import {
  Gym,
  type PlanHints,
  Proposal,
  startProblem,
  type Style,
} from '@repfellow/contract';
import { addDays } from 'date-fns';
import { z } from 'zod';

import type { MemberRoutes } from '../../../navigation/routes';
import { serverNow } from '../../../store/clock';
import { calendarDay } from '../../../utils/dates';
import { type Place, sameReadingIn } from '../../../utils/sessionTimes';

const USUAL_WORKOUTS: Record<Style, string[]> = {
  weights: ['Push', 'Pull', 'Legs', 'Full body'],
  crossfit: ['WOD'],
  running: ['Run', 'Intervals'],
  yoga: ['Yoga'],
  hiit: ['HIIT'],
  calisthenics: ['Bodyweight'],
  boxing: ['Boxing'],
  swimming: ['Swim'],
};

/** A proposal as the form holds it. */
export const Plan = Proposal.pick({
  workoutType: true,
  notes: true,
  weeks: true,
}).extend({
  startAt: Proposal.shape.startAt.superRefine((startAt, context) => {
    const problem = startProblem(startAt, serverNow());
    if (problem) context.addIssue(problem);
  }),
  durationMin: z.string().transform(Number).pipe(Proposal.shape.durationMin),
  gym: Gym.nullable(),
});
export type PlanValues = z.input<typeof Plan>;
export type ParsedPlan = z.output<typeof Plan>;

/** What the editor was opened for. */
export type PlanPurpose = MemberRoutes['SessionEditor'] & { chatId: string };

/** The gym's zone, else that of my city. */
export function placeOf(gym: Gym | null, hints: PlanHints): Place {
  return gym ? { timeZone: gym.timeZone, placeName: gym.cityName } : hints;
}

export function openingValues(
  hints: PlanHints,
  purpose: PlanPurpose
): PlanValues {
  const { gym, workoutType, durationMin, repeat } = hints;
  return {
    startAt: repeat?.startAt ?? openingStart(hints, purpose),
    gym,
    weeks: purpose.renew ? repeat?.weeks : null,
    durationMin: String(durationMin),
    workoutType,
    notes: repeat?.notes ?? '',
  };
}

/** The first time when both are free, on the day asked for if there is one. */
function openingStart(hints: PlanHints, purpose: PlanPurpose): string {
  const { timeZone } = placeOf(hints.gym, hints);
  const today = calendarDay(serverNow(), timeZone);
  const startOn = (day: string): string =>
    hints.suggestions.find((start) => calendarDay(start, timeZone) === day) ??
    sameReadingIn(`${day}T18:00:00Z`, 'UTC', timeZone).toISOString();

  if (hints.todayAt && (purpose.today || purpose.day === today))
    return hints.todayAt;
  if (purpose.day && purpose.day > today) return startOn(purpose.day);
  return (
    hints.suggestions[0] ??
    startOn(calendarDay(addDays(serverNow(), 1), timeZone))
  );
}

export function durationPresets({ durationMin }: PlanHints): string[] {
  return [...new Set([45, 60, 90, 120, durationMin])]
    .sort((a, b) => a - b)
    .map(String);
}

export function workoutPresets(
  { workoutType }: PlanHints,
  myStyles: Style[]
): string[] {
  const usual = myStyles.flatMap((style) => USUAL_WORKOUTS[style]);
  return usual.includes(workoutType) ? usual : [workoutType, ...usual];
}
