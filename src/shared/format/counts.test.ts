import { formatCount, formatMinutes } from './counts';

test.each([
  [0, '0 steps'],
  [1, '1 step'],
  [4, '4 steps'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'step')).toBe(expected);
});

test.each([
  [120, '120 min'],
  [135, '2 h 15 min'],
  [180, '3 h'],
])('formatMinutes formats %i as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
