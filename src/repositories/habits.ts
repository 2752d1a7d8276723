import { and, eq } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { habitLogs, habits } from '@/db/schema';
import type { LocalDate } from '@/domain/dates';

import type { HabitLog } from './habitLogs';

export type Habit = typeof habits.$inferSelect;

export interface HabitWithLog {
  habit: Habit;
  log: HabitLog | null;
}

export function getHabit(db: Database, habitId: number): Habit {
  const habit = db.select().from(habits).where(eq(habits.id, habitId)).get();
  if (!habit) throw new Error(`no habit exists with id ${habitId}`);
  return habit;
}

/** Lists the active habits, then the archived ones, each in creation order. */
export function listHabits(db: Database): Habit[] {
  return db.select().from(habits).orderBy(habits.archived, habits.id).all();
}

/** Lists the active habits in creation order, each with its log of `date`, if any. */
export function listHabitsWithLog(db: Database, date: LocalDate): HabitWithLog[] {
  return db
    .select({ habit: habits, log: habitLogs })
    .from(habits)
    .leftJoin(habitLogs, and(eq(habitLogs.habitId, habits.id), eq(habitLogs.date, date)))
    .where(eq(habits.archived, false))
    .orderBy(habits.id)
    .all();
}

export function insertHabit(db: Database, values: typeof habits.$inferInsert): Habit {
  return db.insert(habits).values(values).returning().get();
}

export function updateHabit(
  db: Database,
  habitId: number,
  changes: Partial<Omit<Habit, 'id'>>,
): void {
  db.update(habits).set(changes).where(eq(habits.id, habitId)).run();
}

export function archiveAllHabits(db: Database): void {
  db.update(habits).set({ archived: true }).run();
}

/** Deletes the habit and, by cascade, its logs. Their coin events remain. */
export function deleteHabit(db: Database, habitId: number): void {
  db.delete(habits).where(eq(habits.id, habitId)).run();
}
