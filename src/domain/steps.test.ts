import { getAdjacentMinutes } from './steps';

test.each([
  [4, 1, 5],
  [5, 1, 10],
  [7, 1, 10],
  [10, -1, 5],
  [7, -1, 5],
  [5, -1, 4],
])('getAdjacentMinutes moves from %i in direction %i to %i', (minutes, direction, expected) => {
  expect(getAdjacentMinutes(minutes, direction)).toBe(expected);
});
