import { expect, test } from 'vitest';

import { ALL_SLOTS, GOALS, STYLES, widestGap } from '../src';

const FULL = {
  findableBy: 'everyone',
  gym: { name: 'Ironworks' },
  goals: GOALS.slice(0, 2),
  styles: STYLES.slice(0, 2),
  slots: ALL_SLOTS.slice(0, 4),
  bio: 'Early starts.',
};

test.each([
  ['paused', { findableBy: 'nobody', gym: null }],
  ['gym', { gym: null, goals: ['strength'], bio: '' }],
  ['goals', { goals: ['strength'], slots: ALL_SLOTS.slice(0, 1) }],
  ['slots', { slots: ALL_SLOTS.slice(0, 3), styles: ['yoga'] }],
  ['styles', { styles: ['yoga'], bio: '' }],
  ['bio', { bio: '' }],
  [null, { findableBy: 'same_gender' }],
])('the widest gap is %s', (gap, changes) => {
  expect(widestGap({ ...FULL, ...changes })).toBe(gap);
});
