import { describeSharedTimes } from '../src/screens/discover/matchWords';

const on = (part, ...weekdays) =>
  weekdays.map((weekday) => ({ weekday, part }));

test.each([
  ['No usual times in common', []],
  ['Both free Mon, Wed and Fri mornings', on('morning', 0, 2, 4)],
  ['Both free weekday evenings', on('evening', 0, 1, 2, 3, 4)],
  ['Both free weekends at midday', on('midday', 5, 6)],
  ['Both free every morning', on('morning', 0, 1, 2, 3, 4, 5, 6)],
  [
    'Both free Sun at midday; Tue evenings',
    [...on('evening', 1), ...on('midday', 6)],
  ],
])('%s', (words, slots) => {
  expect(describeSharedTimes(slots)).toBe(words);
});
