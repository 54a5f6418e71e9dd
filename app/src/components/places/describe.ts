import type { City, Gym } from '@repfellow/contract';

/** "Texas, United States", which tells a city from its namesakes. */
export function whereCityIs({
  region,
  country,
  countryName = country,
}: City): string {
  return [region, countryName].filter(Boolean).join(', ');
}

/** The address, with the city unless that is already one of its parts. */
export function whereGymIs({ address, cityName }: Gym): string {
  const named = address
    .toLowerCase()
    .split(',')
    .some((part) => part.endsWith(cityName.toLowerCase()));
  return named ? address : `${address}, ${cityName}`;
}

/** The city in which a member matches: for a district, the one that it is part of. */
export function metroName(city: City): string {
  return city.partOf ?? city.name;
}
