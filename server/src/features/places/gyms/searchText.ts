import { oneTypoAway, plainWords, TYPO_MIN_LENGTH } from '../spelling';

// A gym's search text, and the LIKE patterns that read it:
//
//   " puregym gym | 12highst high st street LONDON ISLINGTON "
//
// The name and chain come before the bar. Each text appears run together and
// as words. Places are in capitals, so that "lo" doesn't find all of London.

const STREET_TYPES = [
  ['street', 'st'],
  ['road', 'rd'],
  ['avenue', 'ave'],
  ['lane', 'ln'],
  ['drive', 'dr'],
  ['square', 'sq'],
  ['boulevard', 'blvd'],
  ['strasse', 'str'],
];

/** Shorter words are found only at the start of a word. */
const INSIDE_MIN_LENGTH = 3;

export function streetTypeOf(word: string): string[] | undefined {
  return STREET_TYPES.find((forms) => forms.includes(word));
}

function termsOf(text: string): string[] {
  const words = plainWords(text);
  return [
    words.join(''),
    ...words.slice(1).flatMap((word) => streetTypeOf(word) ?? word),
  ];
}

export function searchTextOf(
  names: string[],
  address: string,
  places: string[]
): string {
  const terms = new Set([
    ...names.flatMap(termsOf),
    '|',
    ...termsOf(address),
    ...places.flatMap(plainWords).map((word) => word.toUpperCase()),
  ]);
  terms.delete('');
  return ` ${[...terms].join(' ')} `;
}

export function containing(word: string): string {
  return word.length < INSIDE_MIN_LENGTH ? `% ${word}%` : `%${word}%`;
}

export function namePattern(word: string): string {
  return `${containing(word)}|%`;
}

/** A gym has the word if any of these patterns fits it. */
export function wordPatterns(word: string, position: number): string[] {
  const place = word.toUpperCase();
  return [containing(word), position === 0 ? `% ${place} %` : `% ${place}%`];
}

/** A gym has the word, give or take a typo, if one pattern of each list fits it. */
export function typoPatterns(word: string, position: number): string[][] {
  const exact = wordPatterns(word, position);
  if (word.length < TYPO_MIN_LENGTH || /\d/.test(word)) return [exact];

  // A typo leaves one side of the middle letter whole, which rules most gyms out cheaply.
  const middle = word.length >> 1;
  return [
    [`% ${word.slice(0, middle)}%`, `%${word.slice(middle + 1)}%`, ...exact],
    [...exact, ...oneTypoAway(word, '_').map((guess) => `% ${guess}%`)],
  ];
}
