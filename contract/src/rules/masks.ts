import { ALL_SLOTS, DAY_PARTS, type Slot } from '../vocabulary';

/** A set as bits, in the order of `all`. */
export function toMask<Value>(
  all: readonly Value[],
  chosen: readonly Value[]
): number {
  return chosen.reduce((mask, value) => mask | (1 << all.indexOf(value)), 0);
}

export function fromMask<Value>(all: readonly Value[], mask: number): Value[] {
  return all.filter((_, bit) => mask & (1 << bit));
}

export function slotsToMask(slots: readonly Slot[]): number {
  return slots.reduce(
    (mask, { weekday, part }) =>
      mask | (1 << (weekday * DAY_PARTS.length + DAY_PARTS.indexOf(part))),
    0
  );
}

export function slotsFromMask(mask: number): Slot[] {
  return fromMask(ALL_SLOTS, mask);
}
