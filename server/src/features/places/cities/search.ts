import type { City } from '@repfellow/contract';

import { countryNameOf, presentCity } from '../present';
import {
  oneTypoAway,
  plainWords,
  searchWords,
  TYPO_MIN_LENGTH,
} from '../spelling';
import { metroOf } from './atlas';
import type { CityRecord } from './cityFile';
import { ALPHABET, namesStartingWith, OWN_NAME } from './nameIndex';

// A city scores its population, times its name's weight, times these.
const WHOLE_NAME = 10;
const WITH_TYPO = 1 / 2000;
/** Three letters may be all of a name, but more often begin one. */
const SHORT_WHOLE_NAME = 3;

/** A guess at a typo shows only if it scores this share of the best match. */
const WORTH_GUESSING = 1 / 50;

const COUNTRY_NICKNAMES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK Great Britain',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA of America',
};

interface Match {
  city: CityRecord;
  score: number;
}

/** Whether each word begins a word of the city's region or country, or of the city it is part of. */
function liesIn(city: CityRecord, words: string[]): boolean {
  const { region, regionCode, country } = city;
  const around = plainWords(
    [
      region,
      regionCode,
      country,
      countryNameOf(country),
      COUNTRY_NICKNAMES[country],
      metroOf(city).name,
    ].join(' ')
  );
  return words.every((word) => around.some((other) => other.startsWith(word)));
}

function matchesOfName(typed: string, where: string[]): Match[] {
  const short = typed.length <= 3;
  const matches: Match[] = [];
  for (const { key, city, weight } of namesStartingWith(typed)) {
    const score = city.population * weight;
    if (key === typed && (where.length === 0 || liesIn(city, where))) {
      matches.push({
        city,
        score: score * (short ? SHORT_WHOLE_NAME : WHOLE_NAME),
      });
    } else if (
      where.length === 0 &&
      (typed.length > 2 || weight === OWN_NAME)
    ) {
      matches.push({ city, score });
    }
  }
  return matches;
}

/** Reads the words as the start of a name, and as a whole name followed by where it lies. */
function matchesOf(
  words: string[],
  spell: (name: string) => string[]
): Match[] {
  return words.flatMap((_, last) =>
    spell(words.slice(0, last + 1).join('')).flatMap((name) =>
      matchesOfName(name, words.slice(last + 1))
    )
  );
}

function withGuesses(words: string[], matches: Match[]): Match[] {
  const guesses = matchesOf(words, (name) =>
    name.length < TYPO_MIN_LENGTH ? [] : oneTypoAway(name, ALPHABET)
  ).map(({ city, score }) => ({ city, score: score * WITH_TYPO }));
  const best = [...matches, ...guesses].reduce(
    (most, { score }) => Math.max(most, score),
    0
  );
  return [
    ...matches,
    ...guesses.filter(({ score }) => score >= best * WORTH_GUESSING),
  ];
}

/** The first `count` cities that the text may mean, the likeliest first. */
export function searchCities(text: string, count: number): City[] {
  const words = searchWords(text);
  const asTyped = matchesOf(words, (name) => [name]);
  const matches =
    words.join('').length < TYPO_MIN_LENGTH
      ? asTyped
      : withGuesses(words, asTyped);

  const best = new Set<CityRecord>();
  for (const { city } of matches.sort((a, b) => b.score - a.score)) {
    if (best.add(city).size === count) break;
  }
  return [...best].map((city) => presentCity(city, metroOf(city).name));
}
