import type { Pin } from '@repfellow/contract';

import { kmBetween, vicinityOf } from '../geo';

interface Settlement extends Pin {
  id: number;
  population: number;
  country: string;
  regionCode: string;
  timeZone: string;
  /** GeoNames calls it a section of a city, without saying of which. */
  isSection: boolean;
}

const MAX_REACH_KM = 30;
const MIN_REACH_KM = 3;
const SIZE_RATIO = 1.5;

/** How far a city of this size stretches from its centre. */
export function reachKm({ population }: { population: number }): number {
  return Math.min(
    MAX_REACH_KM,
    Math.max(MIN_REACH_KM, Math.sqrt(population) / 100)
  );
}

function takesIn(city: Settlement, place: Settlement): boolean {
  return (
    city.population >= SIZE_RATIO * place.population &&
    city.regionCode === place.regionCode &&
    city.timeZone === place.timeZone &&
    kmBetween(city, place) <= reachKm(city)
  );
}

/** Gives a function from a place to the id of the city that it belongs to, which may be its own. */
export function joinDistricts(
  places: Settlement[]
): (place: Settlement) => number {
  const within = vicinityOf(places);

  return function metroIdOf(place): number {
    const larger = within(place, MAX_REACH_KM)
      .filter(
        (city) =>
          city.country === place.country && city.population > place.population
      )
      .sort((a, b) => b.population - a.population);
    const parent =
      larger.find((city) => takesIn(city, place)) ??
      (place.isSection ? larger[0] : undefined);
    return parent ? metroIdOf(parent) : place.id;
  };
}
