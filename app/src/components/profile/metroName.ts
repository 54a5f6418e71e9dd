import type { City } from '@repfellow/contract';

/** The city in which a member matches: for a district, the one that it is part of. */
export function metroName(city: City): string {
  return city.partOf ?? city.name;
}
