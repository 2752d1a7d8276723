import { formatCount } from './counts';

test.each([
  [0, '0 steps'],
  [1, '1 step'],
  [4, '4 steps'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'step')).toBe(expected);
});
