import { EventEmitter } from 'node:events';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';

import { RELAY_EVERY_MS, relayOver } from '../src/realtime/relay';

vi.useFakeTimers();
afterAll(() => vi.useRealTimers());

const ITEMS = [0, 1, 2, 3, 4, 5];

/** Sends each item in a batch of its own, and lets these batches arrive. */
function receivedAfter(arrivals: number[]) {
  const batches = [];
  const received = [];
  const io = Object.assign(new EventEmitter(), {
    serverSideEmit: (...batch) => batches.push(batch),
  });
  const send = relayOver(io, (item) => received.push(item));
  for (const item of ITEMS) {
    send(item);
    vi.advanceTimersByTime(RELAY_EVERY_MS);
  }
  for (const position of arrivals) io.emit(...batches[position]);
  return received;
}

test('batches that overtake each other are handed on in order, with no wait', () => {
  const anyOrder = fc.shuffledSubarray(ITEMS, { minLength: ITEMS.length });
  fc.assert(
    fc.property(anyOrder, (arrivals) => {
      expect(receivedAfter(arrivals)).toEqual(ITEMS);
    })
  );
});

test('lost batches hold the others back only for a while', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ITEMS), (arrivals) => {
      const received = receivedAfter(arrivals);
      vi.runAllTimers();
      expect(received).toEqual(arrivals.toSorted());
    })
  );
});
