import type { Feature } from '../../feature';
import { getRewards } from './history';

export const rewards: Feature = {
  routes: { getRewards },
};
