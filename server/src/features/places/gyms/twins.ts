import type { Gym, Page, ParsedInput } from '@repfellow/contract';

import type { Context } from '../../../context';
import { requireCity } from '../lookup';
import { plainWords } from '../spelling';
import { searchGyms } from './search';
import { streetTypeOf } from './searchText';

const MAX_TWINS = 5;

/** People add or drop these as they please. */
const FILLER = new Set(
  'the and gym fitness health club studio centre center sport sports'.split(' ')
);

/** The street's name and number, which is what two ways to write an address share. */
export function streetWordsOf(address: string): string[] {
  const [streetLine = ''] = address.replace(/^(\d+\w?),/, '$1').split(',');
  return plainWords(streetLine)
    .filter((word) => !streetTypeOf(word))
    .map((word) => word.replace(/str(asse)?$/, ''));
}

export async function listGymTwins(
  ctx: Context,
  { cityId, name, address }: ParsedInput<'listGymTwins'>
): Promise<Page<Gym>> {
  const city = await requireCity(ctx, cityId);
  const telling = plainWords(name).filter((word) => !FILLER.has(word));
  const chain = telling.find((word) => word.length > 2) ?? name;
  const street = streetWordsOf(address);
  const streetName = street.filter((word) => !/\d/.test(word));

  const likeliestFirst = [
    [chain, ...streetName],
    telling.length > 1 ? telling : [],
    street.length > streetName.length ? street : [],
    [chain],
  ].filter((words) => words.length > 0);
  const found = await Promise.all(
    likeliestFirst.map((words) =>
      searchGyms(ctx, city, words.join(' '), MAX_TWINS)
    )
  );
  const twins = new Map(found.flat().map((gym) => [gym.id, gym]));
  return { items: [...twins.values()].slice(0, MAX_TWINS) };
}
