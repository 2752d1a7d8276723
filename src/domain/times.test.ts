import {
  getDayPeriod,
  getReflectionTime,
  isTimeInRange,
  toLocalTime,
  toReferenceTimestamp,
} from './times';

test.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['12:00', 'day'],
  ['17:00', 'evening'],
  ['21:00', 'night'],
])('getDayPeriod maps %s to %s', (time, expected) => {
  expect(getDayPeriod(new Date(`2027-01-08T${time}`))).toBe(expected);
});

test.each(['00:00', '02:30', '23:59'])('toReferenceTimestamp preserves %s', (time) => {
  expect(toLocalTime(toReferenceTimestamp(time))).toBe(time);
});

test.each([
  ['22:59', false],
  ['23:00', true],
  ['00:00', true],
  ['07:00', false],
])('isTimeInRange from 23:00 to 07:00 for %s is %s', (time, expected) => {
  expect(isTimeInRange(time, '23:00', '07:00')).toBe(expected);
});

test.each([
  ['23:00', '22:00'],
  ['00:30', '23:30'],
])('getReflectionTime for bedTime %s is %s', (bedTime, expected) => {
  expect(getReflectionTime(bedTime)).toBe(expected);
});
