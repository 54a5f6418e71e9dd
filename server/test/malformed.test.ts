import { expect, test } from 'vitest';

import { tryMalformedCalls } from '../../bench/src/faults/malformed/calls';
import { newFindings } from '../../bench/src/faults/malformed/findings';
import { tryMalformedGymFiles } from '../../bench/src/faults/malformed/gymFiles';
import { seededRandom } from '../../bench/src/seed/traits';
import { CALL_NAMES } from '../../dev/src/driver/validCalls';
import { testWorld } from './support/world';

// `npm run faults` runs the same for longer, with a fresh seed.
const random = seededRandom(Number(process.env.SEED ?? 2027));
const findings = newFindings();
const world = await testWorld({ services: { log: findings.log } });

test.each(CALL_NAMES)('%s answers malformed input', async (name) => {
  await tryMalformedCalls(world, name, { random, findings });
  expect(findings.problems.splice(0)).toEqual([]);
});

test('the importer takes or explains a malformed file', async () => {
  await tryMalformedGymFiles(world, { random, findings });
  expect(findings.problems.splice(0)).toEqual([]);
});
