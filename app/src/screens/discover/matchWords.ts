import {
  DAY_PARTS,
  type DayPart,
  type Goal,
  type Slot,
  type Style,
} from '@repfellow/contract';

import {
  GOAL_NAMES,
  inWords,
  STYLE_NAMES,
  WEEKDAY_NAMES,
} from '../../utils/words';

const STRETCHES: Record<string, string> = {
  '01234': 'weekday',
  '56': 'weekend',
};

export function nameTraining({
  goals,
  styles,
}: {
  goals: Goal[];
  styles: Style[];
}): string[] {
  return [
    ...goals.map((goal) => GOAL_NAMES[goal]),
    ...styles.map((style) => STYLE_NAMES[style]),
  ];
}

/** "Both free Mon, Wed and Fri mornings". */
export function describeSharedTimes(slots: Slot[]): string {
  const times = DAY_PARTS.flatMap((part) => {
    const weekdays = slots
      .filter((slot) => slot.part === part)
      .map((slot) => slot.weekday);
    return weekdays.length > 0 ? describePart(part, weekdays) : [];
  });
  return times.length > 0
    ? `Both free ${times.join('; ')}`
    : 'No usual times in common';
}

function describePart(part: DayPart, weekdays: number[]): string {
  if (weekdays.length === WEEKDAY_NAMES.length) return `every ${part}`;

  const stretch = STRETCHES[weekdays.join('')];
  const days = inWords(
    WEEKDAY_NAMES.filter((_, weekday) => weekdays.includes(weekday)).map(
      (name) => name.slice(0, 3)
    )
  );
  if (part !== 'midday') return `${stretch ?? days} ${part}s`;
  return `${stretch ? `${stretch}s` : days} at midday`;
}
