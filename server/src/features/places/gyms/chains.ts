import { readFileSync } from 'node:fs';
import type { Page, ParsedInput } from '@repfellow/contract';

import type { Context } from '../../../context';
import { dataFile } from '../../../dataFiles';
import { requireCity } from '../lookup';
import { plainKey, plainWords, tailsOf } from '../spelling';

export const CHAIN_FILE = dataFile('gym-chains.json');

/** Chain names by country code, and under "Europe" and "World". */
export type ChainsByArea = Record<string, string[]>;

const MAX_SUGGESTIONS = 4;

let chains: ChainsByArea | undefined;

export async function listGymChains(
  ctx: Context,
  { cityId, q }: ParsedInput<'listGymChains'>
): Promise<Page<string>> {
  const { country, timeZone } = await requireCity(ctx, cityId);
  const [continent = ''] = timeZone.split('/');
  chains ??= JSON.parse(readFileSync(CHAIN_FILE, 'utf8')) as ChainsByArea;
  const names = new Set(
    [country, continent, 'World'].flatMap((area) => chains?.[area] ?? [])
  );

  const typed = plainKey(q);
  const items = [...names]
    .map((name) => ({
      name,
      at: tailsOf(plainWords(name)).findIndex((tail) => tail.startsWith(typed)),
    }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
  return { items };
}
