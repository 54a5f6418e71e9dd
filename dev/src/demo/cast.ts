// The demo's people and gyms are all made up.
import type { DayPart, Gender, Goal, Slot, Style } from '@repfellow/contract';

export const DEMO_GYMS = [
  {
    name: 'Ironworks',
    address: '14 Foundry Lane, Shoreditch',
    lat: 51.5262,
    lng: -0.0786,
  },
  {
    name: 'Canalside Strength',
    address: '3 Towpath Wharf, Camden',
    lat: 51.5413,
    lng: -0.1446,
  },
  {
    name: 'The Engine Room',
    address: 'Arch 22, Brixton',
    lat: 51.4627,
    lng: -0.1145,
  },
  {
    name: 'Lido Health Club',
    address: '1 Bathers Walk, Hackney',
    lat: 51.5423,
    lng: -0.0615,
  },
  { name: 'Corner Boxing Club', address: '88 Ropemakers Row, Bermondsey' },
];

const NAMES: Record<Gender, string> = {
  woman:
    'Maya Lena Noor Priya Chloe Amara Sofia Hannah Mei Zainab Freya Ingrid Camila Aoife Yuki Tess Olivia Nadia Grace Rosa Imani Elif Marta Bea Anjali Lucy Ewa Simone',
  man: 'Sam Ade Jonas Tom Kwame Luca Omar Felix Arjun Callum Mateo Kenji Dmitri Theo Idris Marcus Owen Rafael Tariq Hugo Piotr Daniel Emeka Finn Wei Noah Karim Joel',
  non_binary: 'Robin Alex Jules Kai',
};

export const DEMO_PEOPLE = (Object.keys(NAMES) as Gender[]).flatMap((gender) =>
  NAMES[gender].split(' ').map((name) => ({ name, gender }))
);

const on = (part: DayPart, ...weekdays: number[]): Slot[] =>
  weekdays.map((weekday) => ({ weekday, part }));

export const WEEKS: Slot[][] = [
  [...on('morning', 0, 2, 4), ...on('evening', 1, 3), ...on('midday', 5)],
  [...on('morning', 0, 2, 4, 6), ...on('evening', 4)],
  [...on('evening', 0, 1, 3), ...on('midday', 5)],
  on('morning', 0, 1, 2, 3, 4),
  [...on('midday', 1, 3, 5), ...on('morning', 6)],
  [...on('evening', 1, 2, 3), ...on('morning', 5)],
  [...on('morning', 5, 6), ...on('midday', 5, 6)],
];

export const TRAINING: { goals: Goal[]; styles: Style[]; bios: string[] }[] = [
  {
    goals: ['strength', 'build_muscle'],
    styles: ['weights', 'hiit'],
    bios: [
      'Chasing a 100 kg squat. Early starts, steady pace, happy to spot.',
      'Push, pull, legs, repeat. I log every set and never skip the warm-up.',
      'Back under the bar after a long break. I turn up if someone expects me.',
    ],
  },
  {
    goals: ['endurance', 'lose_fat'],
    styles: ['running', 'hiit'],
    bios: [
      'Training for my first half marathon. Chatty pace, rain or shine.',
      'Intervals on weekdays, a long canal run at the weekend.',
    ],
  },
  {
    goals: ['strength'],
    styles: ['weights', 'crossfit'],
    bios: [
      'Learning the Olympic lifts. Looking for someone to check my form.',
      'Heavy triples, long rests, good coffee after.',
    ],
  },
  {
    goals: ['mobility', 'general'],
    styles: ['yoga', 'swimming'],
    bios: [
      'Desk job, stiff hips. Trying to make three sessions a week stick.',
      'Forty lengths, then a stretch. Beginners very welcome.',
    ],
  },
  {
    goals: ['lose_fat', 'endurance', 'strength'],
    styles: ['boxing', 'hiit', 'running'],
    bios: [
      'I hold pads if you hold pads.',
      'New to London and missing my old sparring club.',
    ],
  },
  {
    goals: ['build_muscle', 'mobility'],
    styles: ['calisthenics', 'weights', 'yoga'],
    bios: [
      'One clean muscle-up by summer. That is the whole plan.',
      'Rings, handstands and a little lifting on the side.',
    ],
  },
  {
    goals: ['general'],
    styles: ['weights', 'running'],
    bios: ['Just joined, and still finding out what the machines do.', ''],
  },
  {
    goals: ['endurance', 'strength'],
    styles: ['crossfit', 'running', 'swimming'],
    bios: [
      'Signed up for a triathlon in a weak moment. Help.',
      'Shift worker, so my times move, but I never cancel.',
    ],
  },
];

/** Walks through a list again and again, so that neighbours differ. */
export function cycle<Item>(items: readonly Item[], position: number): Item {
  return items[position % items.length] as Item;
}
