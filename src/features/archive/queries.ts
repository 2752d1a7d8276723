import type { Page } from '@/db/page';
import type { LocalDate } from '@/domain/dates';
import type { HeatmapPeriod } from '@/domain/heatmap';
import { findFirstLogDate, listLogDates } from '@/repositories/habitLogs';
import { listHabits } from '@/repositories/habits';
import { listReflections } from '@/repositories/reflections';
import { listTaskSummaries } from '@/repositories/tasks';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';

const FIRST_ROW: Page = { limit: 1, offset: 0 };

/** Returns the earliest log date of any habit, or null if no log is dated `today` or earlier. */
export function useFirstLogDate(today: LocalDate) {
  return useDatabaseQuery(['habits', 'firstLogDate', today], (db) => {
    const dates = listHabits(db)
      .map((habit) => findFirstLogDate(db, habit.id))
      .filter((date) => date !== null && date <= today);
    return dates.sort()[0] ?? null;
  });
}

/** Returns every habit, except those archived without a log. */
export function useHeatmapHabits() {
  return useDatabaseQuery(['habits', 'withHeatmap'], (db) =>
    listHabits(db).filter((habit) => !habit.archived || findFirstLogDate(db, habit.id) !== null),
  );
}

export function useHeatmapLogDates(habitId: number, { startDate, endDate }: HeatmapPeriod) {
  return useDatabaseQuery(['habits', 'heatmapLogDates', habitId, startDate, endDate], (db) =>
    listLogDates(db, habitId, startDate, endDate),
  );
}

export function useHasDoneTasks() {
  return useDatabaseQuery(
    ['tasks', 'doneExists'],
    (db) => listTaskSummaries(db, 'done', FIRST_ROW).length > 0,
  );
}

export function useHasReflections() {
  return useDatabaseQuery(
    ['reflections', 'exists'],
    (db) => listReflections(db, FIRST_ROW).length > 0,
  );
}
