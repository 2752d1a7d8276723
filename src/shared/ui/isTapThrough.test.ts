import { isTapThrough } from './isTapThrough';

const previousTap = { controlId: 'save', timestampMs: 1000, x: 100, y: 100 };
const tap = { controlId: 'split', timestampMs: 1200, x: 104, y: 102 };

test.each([
  ['another control, soon after and nearby', true, tap],
  ['the same control', false, { ...tap, controlId: 'save' }],
  ['another control after 350 ms', false, { ...tap, timestampMs: 1350 }],
  ['another control in the next row', false, { ...tap, y: 144 }],
])('for a tap on %s, returns %s', (_title, expected, secondTap) => {
  expect(isTapThrough(secondTap, previousTap)).toBe(expected);
});
