import { getFractionAtPoint, getPointAtFraction, isPointOnArc } from './dialGeometry';

test.each([0, 0.25, 0.5, 1])('getFractionAtPoint inverts getPointAtFraction at %d', (fraction) => {
  expect(getFractionAtPoint(getPointAtFraction(fraction))).toBeCloseTo(fraction);
});

test.each([
  [100, 0],
  [128, 1],
])('getFractionAtPoint maps x %i in the bottom gap to the nearer end, %i', (x, expected) => {
  expect(getFractionAtPoint({ x, y: 220 })).toBe(expected);
});

test('getFractionAtPoint returns null near the center', () => {
  expect(getFractionAtPoint({ x: 120, y: 110 })).toBeNull();
});

test.each([
  ['the top of the arc', { x: 114, y: 17 }, true],
  ['a corner', { x: 228, y: 0 }, false],
  ['the bottom gap', { x: 114, y: 211 }, false],
])('isPointOnArc for %s, %j, is %s', (_title, point, expected) => {
  expect(isPointOnArc(point)).toBe(expected);
});
