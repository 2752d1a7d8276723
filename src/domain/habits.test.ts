import { isOnTime } from './habits';

test.each([
  ['06:29', '07:00', false],
  ['06:30', '07:00', true],
  ['07:30', '07:00', true],
  ['07:31', '07:00', false],
  ['00:10', '23:50', true],
  ['23:50', '00:10', true],
])('isOnTime for a log at %s and a target of %s is %s', (logTime, targetTime, expected) => {
  expect(isOnTime(logTime, targetTime)).toBe(expected);
});
