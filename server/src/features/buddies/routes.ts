import type { Feature } from '../../feature';

export const buddies: Feature = {
  routes: {},
};
