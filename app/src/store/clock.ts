import { create } from 'zustand';

import { serverLink } from '../services/api/link';

const TICK_MS = 5000;

/** The server's time, which decides even where the phone's clock is wrong. */
export function serverNow(): Date {
  return new Date(Date.now() + serverLink.getState().clockOffsetMs);
}

const useClock = create(() => ({ now: serverNow() }));

export function runClock(): () => void {
  const tick = (): void => useClock.setState({ now: serverNow() });
  const timer = setInterval(tick, TICK_MS);
  const unsubscribe = serverLink.subscribe((link, before) => {
    if (Math.abs(link.clockOffsetMs - before.clockOffsetMs) > 1000) tick();
  });
  tick();

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Renders again every few seconds, so keep it in small components. */
export function useNow(): Date {
  return useClock((clock) => clock.now);
}

/** Renders again only when the primitive that `read` gives changes. */
export function useFromNow<Value extends string | number | boolean>(
  read: (now: Date) => Value
): Value {
  return useClock((clock) => read(clock.now));
}

export function useIsAhead(instant: string | null | undefined): boolean {
  return useFromNow((now) => !!instant && Date.parse(instant) >= +now);
}
