import type { Feature } from '../../feature';

export const sessions: Feature = {
  routes: {},
};
