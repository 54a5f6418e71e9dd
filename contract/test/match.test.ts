import fc from 'fast-check';
import { expect, test } from 'vitest';

import { matchPoints, matchScore } from '../src';

const nobody = {
  gymId: null,
  goalMask: 0,
  levelRank: null,
  styleMask: 0,
  slotMask: 0,
};

test.each([
  ['the same gym', { gymId: 'a' }, { gymId: 'a' }, 30],
  ['different gyms', { gymId: 'a' }, { gymId: 'b' }, 0],
  ['no gym on either side', {}, {}, 0],
  ['two shared goals', { goalMask: 0b0111 }, { goalMask: 0b1110 }, 16],
  ['the same level', { levelRank: 0 }, { levelRank: 0 }, 15],
  ['adjacent levels', { levelRank: 2 }, { levelRank: 1 }, 7],
  ['beginner and advanced', { levelRank: 0 }, { levelRank: 2 }, 0],
  ['two shared styles', { styleMask: 0b111 }, { styleMask: 0b11 }, 10],
  ['five shared styles', { styleMask: 0b11111 }, { styleMask: 0b11111 }, 15],
  ['seven shared slots', { slotMask: 0x7f }, { slotMask: 0xfff }, 14],
  ['twelve shared slots', { slotMask: 0xfff }, { slotMask: 0xfff }, 16],
])('the score of %s', (_, one, other, score) => {
  expect(matchScore({ ...nobody, ...one }, { ...nobody, ...other })).toBe(
    score
  );
});

test('a score is the sum of its parts, the same from both sides, and at most 100', () => {
  const traits = fc.record({
    gymId: fc.constantFrom(null, 'a', 'b'),
    goalMask: fc.nat(2 ** 6 - 1),
    levelRank: fc.nat(2),
    styleMask: fc.nat(2 ** 8 - 1),
    slotMask: fc.nat(2 ** 21 - 1),
  });
  fc.assert(
    fc.property(traits, traits, (one, other) => {
      const { gym, goals, level, styles, slots } = matchPoints(other, one);
      expect(matchScore(one, other)).toBe(gym + goals + level + styles + slots);
      expect(matchScore(one, other)).toBeLessThanOrEqual(matchScore(one, one));
      expect(matchScore(one, one)).toBeLessThanOrEqual(100);
    })
  );
});
