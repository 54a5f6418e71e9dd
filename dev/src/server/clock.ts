import type { Clock } from '@repfellow/server/adapters/clock';

export interface SettableClock extends Clock {
  /** The clock runs on from here. */
  set(now: Date): void;
}

export function settableClock(): SettableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(now) {
      offsetMs = +now - Date.now();
    },
  };
}
