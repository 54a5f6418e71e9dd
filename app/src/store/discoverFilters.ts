import type {
  DiscoverFilters,
  Goal,
  Gym,
  Level,
  Style,
} from '@repfellow/contract';

import { accountStore } from './accountStore';

export interface ChosenFilters {
  goal: Goal[];
  level: Level[];
  style: Style[];
  gym: Gym | null;
  readyToday: boolean;
  sharesTime: boolean;
  nearby: boolean;
}

export const NO_FILTERS: ChosenFilters = {
  goal: [],
  level: [],
  style: [],
  gym: null,
  readyToday: false,
  sharesTime: false,
  nearby: false,
};

export const useChosenFilters = accountStore('discoverFilters', NO_FILTERS);

export function chooseFilters(changes: Partial<ChosenFilters>): void {
  useChosenFilters.setState(changes);
}

/** A filter counts once, however many values it has. */
export function countFilters(filters: ChosenFilters): number {
  return Object.values(filters).filter((value) =>
    Array.isArray(value) ? value.length > 0 : value
  ).length;
}

export function toDiscoverQuery({
  gym,
  ...rest
}: ChosenFilters): DiscoverFilters {
  return { ...rest, gymId: gym?.id };
}
