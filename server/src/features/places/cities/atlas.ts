import { LIMITS, type Pin } from '@repfellow/contract';

import { kmBetween, type Vicinity, vicinityOf } from '../geo';
import { type CityRecord, readCityFile } from './cityFile';
import { reachKm } from './districts';

interface Atlas {
  cities: CityRecord[];
  byId: Map<number, CityRecord>;
  within: Vicinity<CityRecord>;
}

let loaded: Atlas | undefined;

/** The city file in memory. It changes only with a release, so no server's copy goes stale. */
export function atlas(): Atlas {
  if (!loaded) {
    const cities = readCityFile();
    loaded = {
      cities,
      byId: new Map(cities.map((city) => [city.id, city])),
      within: vicinityOf(cities),
    };
  }
  return loaded;
}

/** A city's id, then those of the cities whose centre is within 30 km of its own. */
export function nearbyMetroIds(metroId: number): number[] {
  const { byId, within } = atlas();
  const centre = byId.get(metroId);
  const others = (centre ? within(centre, LIMITS.nearbyKm) : []).filter(
    (city) => city.id === city.metroId && city.id !== metroId
  );
  return [metroId, ...others.map((city) => city.id)];
}

/** The city that a district belongs to, or the city itself. */
export function metroOf(place: CityRecord): CityRecord {
  return atlas().byId.get(place.metroId) ?? place;
}

export const REMOTE_KM = 60;

/** The nearest place that reaches this far, else simply the nearest. */
export function placeAt(pin: Pin): CityRecord | undefined {
  const near = atlas().within(pin, REMOTE_KM, 5);
  return (
    near.find((place) => kmBetween(place, pin) <= reachKm(place)) ?? near[0]
  );
}
