// Makes data/gym-chains.json from the Name Suggestion Index. data/README.md says how to run it.
import { readFileSync, writeFileSync } from 'node:fs';

import {
  CHAIN_FILE,
  type ChainsByArea,
} from '../src/features/places/gyms/chains';

interface Brand {
  tags: { name?: string; brand: string };
  /** Such as "gb", "us-ca.geojson" or "001"; an array is a point. */
  locationSet: { include: (string | number[])[] };
}

const AREAS: Record<string, string> = {
  '001': 'World',
  '150': 'Europe',
  fx: 'FR',
};

const [indexPath] = process.argv.slice(2);
if (!indexPath) {
  console.error('Give the path of nsi.json.');
  process.exit(2);
}

function areaOf(location: string | number[]): string {
  const code = String(location);
  const area = AREAS[code] ?? /^[a-z]{2}\b/.exec(code)?.[0].toUpperCase();
  if (!area) throw new Error(`Add the location ${code} to AREAS.`);
  return area;
}

const { nsi } = JSON.parse(readFileSync(indexPath, 'utf8')) as {
  nsi: { 'brands/leisure/fitness_centre': { items: Brand[] } };
};
const brands = nsi['brands/leisure/fitness_centre'].items;

const chains: ChainsByArea = {};
for (const { tags, locationSet } of brands) {
  for (const area of new Set(locationSet.include.map(areaOf))) {
    (chains[area] ??= []).push(tags.name ?? tags.brand);
  }
}

writeFileSync(
  CHAIN_FILE,
  `${JSON.stringify(chains, Object.keys(chains).sort(), 1)}\n`
);
console.log(`Wrote ${brands.length} chains.`);
