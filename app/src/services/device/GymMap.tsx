import type { GymMapView } from '../map';

export function phoneGymMap(): GymMapView | null {
  return null;
}
