import type { ComponentType } from 'react';
import type { Pin } from '@repfellow/contract';

export interface GymMapProps {
  label: string;
  center: Pin;
  pin: Pin | null;
  /** Makes the map movable, and lets a tap place the pin. */
  onPlacePin?: (pin: Pin) => void;
}

/** Fills its parent. */
export type GymMapView = ComponentType<GymMapProps>;
