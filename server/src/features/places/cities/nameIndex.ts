import { plainWords, tailsOf } from '../spelling';
import { atlas } from './atlas';
import type { CityRecord } from './cityFile';

interface CityName {
  key: string;
  city: CityRecord;
  /** The share of the city's population that counts when this name is typed. */
  weight: number;
}

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

export const OWN_NAME = 1;
// GeoNames doesn't say which other names are in use. One that begins like the
// city's own (Roma) is a safer bet than the rest (Wien, but also Vindobona).
const SIMILAR_NAME = 1 / 4;
const OTHER_NAME = 1 / 30;

const SHORT_FORMS = [
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
] as const;

/** St. Louis and Saint Louis, whichever of them the words are. */
function spellingsOf(words: string[]): string[] {
  const spellings = [words.join('')];
  for (const [long, short] of SHORT_FORMS) {
    for (const [from, to] of [
      [long, short],
      [short, long],
    ] as const) {
      if (words.includes(from))
        spellings.push(words.with(words.indexOf(from), to).join(''));
    }
  }
  return spellings;
}

function namesOf(city: CityRecord): CityName[] {
  const words = plainWords(city.name);
  const opening = words.join('').slice(0, 3);
  return [
    ...spellingsOf(words).map((key) => ({ key, city, weight: OWN_NAME })),
    ...[...tailsOf(words).slice(1), ...city.otherNames.split(' ')]
      .filter(Boolean)
      .map((key) => ({
        key,
        city,
        weight: key.startsWith(opening) ? SIMILAR_NAME : OTHER_NAME,
      })),
  ];
}

let sorted: CityName[] | undefined;

/** The first call takes a second, so a server makes it before it listens. */
export function indexCityNames(): CityName[] {
  return (sorted ??= atlas()
    .cities.flatMap(namesOf)
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key))));
}

function countBefore(names: CityName[], key: string): number {
  let [low, high] = [0, names.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((names[middle] as CityName).key < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function namesStartingWith(prefix: string): CityName[] {
  const names = indexCityNames();
  return names.slice(
    countBefore(names, prefix),
    countBefore(names, `${prefix}~`)
  );
}
