import type { ComponentType } from 'react';

export interface Pin {
  lat: number;
  lng: number;
}

export interface GymMapProps {
  label: string;
  center: Pin;
  pin: Pin | null;
  /** Makes the map movable, and lets a tap place the pin. */
  onPlacePin?: (pin: Pin) => void;
}

export type GymMapView = ComponentType<GymMapProps>;
