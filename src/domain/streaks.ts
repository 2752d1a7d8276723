import { addDaysToDate, type LocalDate, toDayNumber } from './dates';

/** Logs at most this many days apart belong to one streak, which bridges one missed day. */
const MAX_GAP_DAYS = 2;
const RECENT_DAY_COUNT = 7;

export interface HabitStats {
  currentStreak: number;
  bestStreak: number;
  total: number;
}

export interface RecentDay {
  date: LocalDate;
  status: 'logged' | 'bridged' | 'unlogged';
}

/** `logDates` must be in ascending order and must not extend past `today`. */
export function calculateHabitStats(logDates: readonly LocalDate[], today: LocalDate): HabitStats {
  let streak = 0;
  let bestStreak = 0;
  let previousDayNumber = -Infinity;
  for (const date of logDates) {
    const dayNumber = toDayNumber(date);
    streak = dayNumber - previousDayNumber <= MAX_GAP_DAYS ? streak + 1 : 1;
    bestStreak = Math.max(bestStreak, streak);
    previousDayNumber = dayNumber;
  }
  const isStreakCurrent = toDayNumber(today) - previousDayNumber <= MAX_GAP_DAYS;
  return { currentStreak: isStreakCurrent ? streak : 0, bestStreak, total: logDates.length };
}

/** Describes the seven days that end with `today`. `logDates` is as for `calculateHabitStats`. */
export function listRecentDays(logDates: readonly LocalDate[], today: LocalDate): RecentDay[] {
  const loggedDayNumbers = new Set(logDates.slice(-RECENT_DAY_COUNT).map(toDayNumber));
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = addDaysToDate(today, index + 1 - RECENT_DAY_COUNT);
    const isLogged = (dayOffset: number) => loggedDayNumbers.has(toDayNumber(date) + dayOffset);
    if (isLogged(0)) return { date, status: 'logged' };
    return { date, status: isLogged(-1) && isLogged(1) ? 'bridged' : 'unlogged' };
  });
}
