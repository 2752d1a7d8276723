import * as fc from 'fast-check';

import { addDaysToDate } from './dates';
import { calculateHabitStats, listRecentDays } from './streaks';

const today = '2027-01-08';

/** Replays `loggedFlags`, whose last element is today, one day at a time. */
function simulateStats(loggedFlags) {
  const stats = { currentStreak: 0, bestStreak: 0, total: 0 };
  let missedDayCount = 0;
  loggedFlags.forEach((isLogged, index) => {
    const isToday = index === loggedFlags.length - 1;
    if (isLogged) {
      missedDayCount = 0;
      stats.total += 1;
      stats.currentStreak += 1;
      stats.bestStreak = Math.max(stats.bestStreak, stats.currentStreak);
    } else if (!isToday) {
      missedDayCount += 1;
      if (missedDayCount === 2) stats.currentStreak = 0;
    }
  });
  return stats;
}

describe('calculateHabitStats', () => {
  test('returns zeros without logs', () => {
    expect(calculateHabitStats([], today)).toEqual({ currentStreak: 0, bestStreak: 0, total: 0 });
  });

  test('bridges any number of single missed days without counting them', () => {
    expect(calculateHabitStats(['2027-01-03', '2027-01-05', '2027-01-07'], today)).toEqual({
      currentStreak: 3,
      bestStreak: 3,
      total: 3,
    });
  });

  test('keeps currentStreak when the last log is two days old', () => {
    expect(calculateHabitStats(['2027-01-06'], today).currentStreak).toBe(1);
  });

  test('returns currentStreak 0 after two consecutive missed days', () => {
    expect(calculateHabitStats(['2027-01-04', '2027-01-05'], today)).toEqual({
      currentStreak: 0,
      bestStreak: 2,
      total: 2,
    });
  });

  test("counts 3 days across Europe's clock change", () => {
    expect(
      calculateHabitStats(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29').currentStreak,
    ).toBe(3);
  });

  test('agrees with a day-by-day simulation', () => {
    const flagsArbitrary = fc.array(fc.boolean(), { minLength: 1, maxLength: 120, size: 'max' });
    const property = fc.property(fc.nat(730), flagsArbitrary, (startOffset, loggedFlags) => {
      const dates = loggedFlags.map((_, index) => addDaysToDate('2027-01-01', startOffset + index));
      const logDates = dates.filter((_, index) => loggedFlags[index]);

      expect(calculateHabitStats(logDates, dates.at(-1))).toEqual(simulateStats(loggedFlags));
    });

    fc.assert(property, { seed: 20270108, numRuns: 500 });
  });
});

test('listRecentDays marks only a missed day between two logged days as bridged', () => {
  const days = listRecentDays(['2027-01-01', '2027-01-03', '2027-01-06'], today);

  expect(days.map((day) => day.status)).toEqual([
    'bridged',
    'logged',
    'unlogged',
    'unlogged',
    'logged',
    'unlogged',
    'unlogged',
  ]);
});
