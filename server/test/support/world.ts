import { afterAll, beforeEach, expect } from 'vitest';

import { startWorld, type WorldOptions } from '../../../dev/src/driver/world';

/** A Monday. */
export const START = '2027-02-01T09:00:00.000Z';

/** One server and database for a test file. Its clock is back at START before each test. */
export async function testWorld(options: WorldOptions = {}) {
  const world = await startWorld({ now: START, ...options });
  beforeEach(() => world.setClock(START));
  afterAll(() => world.stop());
  return world;
}

export function expectRefusal(
  call: Promise<unknown>,
  code: string,
  message = /./
) {
  return expect(call).rejects.toMatchObject({
    code,
    message: expect.stringMatching(message),
  });
}
