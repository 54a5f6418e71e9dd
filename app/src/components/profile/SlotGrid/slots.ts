import { type Slot, slotsFromMask, slotsToMask } from '@repfellow/contract';

import { WEEKDAY_NAMES } from '../../../utils/words';

export function hasSlots(slots: Slot[], wanted: Slot[]): boolean {
  return (slotsToMask(wanted) & ~slotsToMask(slots)) === 0;
}

/** Removes the group if all of it is there, and else adds what is missing. */
export function toggleSlots(slots: Slot[], group: Slot[]): Slot[] {
  const [mask, groupMask] = [slotsToMask(slots), slotsToMask(group)];
  return slotsFromMask(
    hasSlots(slots, group) ? mask & ~groupMask : mask | groupMask
  );
}

/** "Monday morning". */
export function slotName({ weekday, part }: Slot): string {
  return `${WEEKDAY_NAMES[weekday]} ${part}`;
}
