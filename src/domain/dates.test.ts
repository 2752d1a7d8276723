import { addDaysToDate, countDaysBetween, parseLocalDate, toLocalDate } from './dates';

// The first day of daylight saving time in Berlin, Santiago (at midnight) and Lord Howe Island.
const CLOCK_CHANGES = [
  ['2027-03-27', '2027-03-28', '2027-03-29'],
  ['2027-09-04', '2027-09-05', '2027-09-06'],
  ['2027-10-02', '2027-10-03', '2027-10-04'],
];

test.each(['00:00', '23:59'])('toLocalDate returns the local date at %s', (time) => {
  expect(toLocalDate(new Date(`2027-01-08T${time}`))).toBe('2027-01-08');
});

describe.each(CLOCK_CHANGES)('around the clock change after %s', (dateBefore, date, dateAfter) => {
  test('parseLocalDate returns an instant on the same date', () => {
    expect(toLocalDate(parseLocalDate(date))).toBe(date);
  });

  test('addDaysToDate adds calendar days', () => {
    expect([addDaysToDate(date, -1), addDaysToDate(date, 1)]).toEqual([dateBefore, dateAfter]);
  });

  test('countDaysBetween counts calendar days', () => {
    expect(countDaysBetween(dateBefore, dateAfter)).toBe(2);
  });
});
