import { and, between, eq, min, sql } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { habitLogs } from '@/db/schema';
import type { LocalDate } from '@/domain/dates';

export type HabitLog = typeof habitLogs.$inferSelect;

export function findHabitLog(db: Database, habitId: number, date: LocalDate): HabitLog | null {
  const matchesKey = and(eq(habitLogs.habitId, habitId), eq(habitLogs.date, date));
  return db.select().from(habitLogs).where(matchesKey).get() ?? null;
}

/** Lists the habit's log dates from `startDate` through `endDate`, in ascending order. */
export function listLogDates(
  db: Database,
  habitId: number,
  startDate: LocalDate,
  endDate: LocalDate,
): LocalDate[] {
  const logs = db
    .select({ date: habitLogs.date })
    .from(habitLogs)
    .where(and(eq(habitLogs.habitId, habitId), between(habitLogs.date, startDate, endDate)))
    .orderBy(habitLogs.date)
    .as('logs');
  // One joined value crosses from SQLite to JavaScript far faster than thousands of rows.
  const row = db
    .select({ dates: sql<string | null>`group_concat(${logs.date})` })
    .from(logs)
    .get();
  return row?.dates?.split(',') ?? [];
}

export function findFirstLogDate(db: Database, habitId: number): LocalDate | null {
  const row = db
    .select({ date: min(habitLogs.date) })
    .from(habitLogs)
    .where(eq(habitLogs.habitId, habitId))
    .get();
  return row?.date ?? null;
}

export function insertHabitLog(db: Database, values: Omit<HabitLog, 'id'>): HabitLog {
  return db.insert(habitLogs).values(values).returning().get();
}

export function deleteHabitLog(db: Database, logId: number): void {
  db.delete(habitLogs).where(eq(habitLogs.id, logId)).run();
}
