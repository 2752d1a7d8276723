import { getReflectionDate, isInOfferWindow } from './reflection';

test.each([
  ['2027-01-08T23:59', '07:00', '2027-01-08'],
  ['2027-01-09T00:00', '07:00', '2027-01-08'],
  ['2027-01-09T04:59', '07:00', '2027-01-08'],
  ['2027-01-09T05:00', '07:00', '2027-01-09'],
  ['2027-01-09T03:59', '04:00', '2027-01-08'],
  ['2027-01-09T04:00', '04:00', '2027-01-09'],
  ['2027-01-09T00:00', '00:00', '2027-01-09'],
  ['2027-01-09T07:30', '15:00', '2027-01-09'],
  ['2027-01-01T00:40', '07:00', '2026-12-31'],
  // Daylight saving time starts in Berlin on March 28, and in Santiago on September 5.
  ['2027-03-28T05:00', '07:00', '2027-03-28'],
  ['2027-03-29T00:30', '07:00', '2027-03-28'],
  ['2027-09-05T01:30', '07:00', '2027-09-04'],
  ['2027-09-06T00:30', '07:00', '2027-09-05'],
])('getReflectionDate at %s with wakeTime %s is %s', (now, wakeTime, expected) => {
  expect(getReflectionDate(new Date(now), wakeTime)).toBe(expected);
});

describe.each([
  ['07:00', '23:00', ['22:00', '00:00', '04:59'], ['21:59', '05:00', '12:00']],
  ['04:00', '20:00', ['19:00', '03:59'], ['18:59', '04:00']],
  ['09:00', '01:30', ['00:30', '04:59'], ['00:29', '05:00', '22:00']],
  ['13:00', '05:30', ['04:30', '04:59'], ['04:29', '05:00']],
  ['14:00', '06:00', ['05:00', '13:59'], ['04:59', '14:00']],
  ['15:00', '08:00', ['07:00', '14:59'], ['06:59', '15:00', '23:00']],
  ['07:00', '08:00', ['07:00', '04:59'], ['06:59', '05:00']],
])(
  'isInOfferWindow with wakeTime %s and bedTime %s',
  (wakeTime, bedTime, includedTimes, excludedTimes) => {
    test.each(includedTimes)('includes %s', (time) => {
      expect(isInOfferWindow(new Date(`2027-01-08T${time}`), { wakeTime, bedTime })).toBe(true);
    });

    test.each(excludedTimes)('excludes %s', (time) => {
      expect(isInOfferWindow(new Date(`2027-01-08T${time}`), { wakeTime, bedTime })).toBe(false);
    });
  },
);
