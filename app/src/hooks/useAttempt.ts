import { useRef, useState } from 'react';

import { showFailure } from '../services/toasts';

export interface Attempt<Args extends unknown[] = []> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/**
 * Runs a write, one at a time. A refusal shows its message, and any other
 * failure a toast with Retry. What follows success belongs inside `work`.
 */
export function useAttempt<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>
): Attempt<Args> {
  const [busy, setBusy] = useState(false);
  // State lags a render behind, which a double tap would slip through.
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showFailure(error, () => void run(...args));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
