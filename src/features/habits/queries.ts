import type { Database } from '@/db/database';
import { type LocalDate, MIN_DATE } from '@/domain/dates';
import { calculateHabitStats, listRecentDays } from '@/domain/streaks';
import { listLogDates } from '@/repositories/habitLogs';
import {
  deleteHabit,
  getHabit,
  type Habit,
  type HabitWithLog,
  listHabits,
  listHabitsWithLog,
  updateHabit,
} from '@/repositories/habits';
import { createHabit, editHabit, toggleHabit } from '@/services/habits';
import { AWARD_RESOURCES } from '@/shared/data/queryClient';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';
import { useDatabaseSnapshot } from '@/shared/data/useDatabaseSnapshot';

export function useHabits() {
  return useDatabaseQuery(['habits', 'all'], listHabits);
}

export function useHabitsWithLog<Value = HabitWithLog[]>(
  date: LocalDate,
  selectValue?: (habitsWithLog: HabitWithLog[]) => Value,
) {
  return useDatabaseQuery(
    ['habits', 'withLog', date],
    (db) => listHabitsWithLog(db, date),
    selectValue,
  );
}

export function useHabitSnapshot(habitId: number | undefined) {
  return useDatabaseSnapshot((db) => (habitId === undefined ? null : getHabit(db, habitId)));
}

export function useHabitProgress(habitId: number, today: LocalDate) {
  return useDatabaseQuery(['habits', 'progress', habitId, today], (db) => {
    const logDates = listLogDates(db, habitId, MIN_DATE, today);
    return { ...calculateHabitStats(logDates, today), recentDays: listRecentDays(logDates, today) };
  });
}

export function useCreateHabit() {
  return useDatabaseMutation(createHabit, { invalidates: ['habits'], isSingleUse: true });
}

export function useEditHabit() {
  return useDatabaseMutation(editHabit, { invalidates: ['habits'], isSingleUse: true });
}

export function useDeleteHabit() {
  return useDatabaseMutation(deleteHabit, { invalidates: ['habits'], isSingleUse: true });
}

export function useRestoreHabit() {
  const restoreHabit = (db: Database, habitId: number) =>
    updateHabit(db, habitId, { archived: false });
  return useDatabaseMutation(restoreHabit, { invalidates: ['habits'] });
}

export function useToggleHabit() {
  return useDatabaseMutation(toggleHabit, { invalidates: ['habits', ...AWARD_RESOURCES] });
}

export function useSetReminderTime() {
  const setReminderTime = (
    db: Database,
    { id, reminderTime }: Pick<Habit, 'id' | 'reminderTime'>,
  ) => updateHabit(db, id, { reminderTime });
  return useDatabaseMutation(setReminderTime, { invalidates: ['habits'] });
}
