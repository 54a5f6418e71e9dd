import type { GymMapView } from '@repfellow/app/src/services/map';

export function browserGymMap(): GymMapView | null {
  return null;
}
