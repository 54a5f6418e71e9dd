import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ageOf, ageProblem } from '../src';

const anyMoment = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2080-01-01'),
  noInvalidDate: true,
});

test('the age turns with the year, not with a birthday', () => {
  expect(ageOf(2000, new Date('2026-12-31T23:59:59Z'))).toBe(26);
  expect(ageOf(2000, new Date('2027-01-01T00:00:00Z'))).toBe(27);
});

test('ages from 19 to 120 pass, and 18 with the tick; the tick lets nobody else in', () => {
  const anyAge = fc.oneof(
    fc.constantFrom(17, 18, 19, 120, 121),
    fc.integer({ min: -50, max: 3000 })
  );
  fc.assert(
    fc.property(anyMoment, anyAge, fc.boolean(), (now, age, confirmsAdult) => {
      const birthYear = now.getUTCFullYear() - age;
      const problem = ageProblem({ birthYear, confirmsAdult }, now);

      if (age < 18 || age > 120) expect(problem?.field).toBe('birthYear');
      else if (age === 18 && !confirmsAdult)
        expect(problem?.field).toBe('confirmsAdult');
      else expect(problem).toBeNull();
    })
  );
});
