import type { Feature } from '../../feature';
import { loadCities } from './cities/load';
import { addGym } from './gyms/add';

export const places: Feature = {
  routes: { addGym },
  prepare: ({ db }) => loadCities(db),
};
