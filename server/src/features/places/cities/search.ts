import { type City, LIMITS } from '@repfellow/contract';

import { countryNameOf, presentCity } from '../present';
import {
  oneTypoAway,
  plainWords,
  searchWords,
  TYPO_MIN_LENGTH,
} from '../spelling';
import { metroOf } from './atlas';
import type { CityRecord } from './cityFile';
import { namesStartingWith, OWN_NAME } from './nameIndex';

// A city scores its population, times its name's weight, times these.
const WHOLE_NAME = 10;
const WITH_TYPO = 1 / 500;

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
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
  /** The city's own name, typed in full. */
  certain: boolean;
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

/** Reads the words as the start of a name, and as a whole name followed by where it lies. */
function matchesOf(
  words: string[],
  spell: (name: string) => string[]
): Match[] {
  return words.flatMap((_, last) => {
    const where = words.slice(last + 1);
    return spell(words.slice(0, last + 1).join('')).flatMap((typed) =>
      namesStartingWith(typed)
        .filter(
          ({ key, city }) =>
            where.length === 0 || (key === typed && liesIn(city, where))
        )
        .map(({ key, city, weight }) => ({
          city,
          score: city.population * weight * (key === typed ? WHOLE_NAME : 1),
          certain: key === typed && weight === OWN_NAME,
        }))
    );
  });
}

function typoMatchesOf(words: string[]): Match[] {
  return matchesOf(words, (name) =>
    name.length < TYPO_MIN_LENGTH ? [] : oneTypoAway(name, ALPHABET)
  ).map((match) => ({ ...match, score: match.score * WITH_TYPO }));
}

/** The first `count` cities that the text may mean, the likeliest first. */
export function searchCities(text: string, count: number): City[] {
  const words = searchWords(text);
  let matches = matchesOf(words, (name) => [name]);
  const settled =
    matches.length >= LIMITS.placesPage ||
    matches.some(({ certain }) => certain);
  if (!settled) matches = matches.concat(typoMatchesOf(words));

  const best = new Set<CityRecord>();
  for (const { city } of matches.sort((a, b) => b.score - a.score)) {
    if (best.add(city).size === count) break;
  }
  return [...best].map((city) => presentCity(city, metroOf(city).name));
}
