import type { DayPart, Goal, Level, Style } from '@repfellow/contract';

export const GOAL_NAMES: Record<Goal, string> = {
  lose_fat: 'Lose fat',
  build_muscle: 'Build muscle',
  strength: 'Strength',
  endurance: 'Endurance',
  mobility: 'Mobility',
  general: 'General fitness',
};

export const LEVEL_NAMES: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const STYLE_NAMES: Record<Style, string> = {
  weights: 'Weights',
  crossfit: 'CrossFit',
  running: 'Running',
  yoga: 'Yoga',
  hiit: 'HIIT',
  calisthenics: 'Calisthenics',
  boxing: 'Boxing',
  swimming: 'Swimming',
};

export const PART_NAMES: Record<DayPart, string> = {
  morning: 'Morning',
  midday: 'Midday',
  evening: 'Evening',
};

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** "1 session", "3 sessions". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Mon, Wed and Fri". Hermes has no `Intl.ListFormat`. */
export function inWords(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

export function describeSessionsDone(count: number): string {
  return count > 0 ? `${counted(count, 'session')} done` : 'No sessions yet';
}
