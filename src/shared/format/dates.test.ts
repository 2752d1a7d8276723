import { formatRelativeDate } from './dates';

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-05', 'Tuesday, January 5'],
  ['2026-12-30', 'December 30, 2026'],
])('formatRelativeDate formats %s as "%s" on 2027-01-08', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expected);
});
