import { LIMITS } from '@repfellow/contract';

import { type Vicinity, vicinityOf } from '../geo';
import { type CityRecord, readCityFile } from './cityFile';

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
