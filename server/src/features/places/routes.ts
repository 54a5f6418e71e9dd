import type { Feature } from '../../feature';
import { loadCities } from './cities/load';
import { addGym } from './gyms/add';
import { listGymChains } from './gyms/chains';
import { listGymTwins } from './gyms/twins';
import { searchPlaces } from './search';

export const places: Feature = {
  routes: { searchPlaces, addGym, listGymTwins, listGymChains },
  prepare: ({ db }) => loadCities(db),
};
