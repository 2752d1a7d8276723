import { and, desc, eq, lt } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Database } from '@/db/database';
import type { Page } from '@/db/page';
import { steps, tasks } from '@/db/schema';
import type { LocalDate } from '@/domain/dates';

export type Task = typeof tasks.$inferSelect;

export interface TaskSummary extends Task {
  stepCount: number;
  doneStepCount: number;
}

export function findTask(db: Database, taskId: number): Task | null {
  return db.select().from(tasks).where(eq(tasks.id, taskId)).get() ?? null;
}

export function getTask(db: Database, taskId: number): Task {
  const task = findTask(db, taskId);
  if (!task) throw new Error(`no task exists with id ${taskId}`);
  return task;
}

export function findMainTask(db: Database, date: LocalDate): Task | null {
  return db.select().from(tasks).where(eq(tasks.mainForDate, date)).get() ?? null;
}

/** Finds the most recent task that was the main task before `date` and is still open. */
export function findUnfinishedMainTask(db: Database, date: LocalDate): Task | null {
  const task = db
    .select()
    .from(tasks)
    .where(and(eq(tasks.status, 'open'), lt(tasks.mainForDate, date)))
    .orderBy(desc(tasks.mainForDate))
    .limit(1)
    .get();
  return task ?? null;
}

export function hasTasks(db: Database): boolean {
  return db.select({ id: tasks.id }).from(tasks).limit(1).get() !== undefined;
}

export function listTasksDoneOn(db: Database, date: LocalDate): Task[] {
  return db
    .select()
    .from(tasks)
    .where(and(eq(tasks.status, 'done'), eq(tasks.doneDate, date)))
    .orderBy(desc(tasks.doneAt))
    .all();
}

/** Lists tasks with `status`, newest first: done tasks by completion, open tasks by creation. */
export function listTaskSummaries(db: Database, status: Task['status'], page: Page): TaskSummary[] {
  const belongsToTask = eq(steps.taskId, tasks.id);
  return db
    .select({
      ...getTableColumns(tasks),
      stepCount: db.$count(steps, belongsToTask),
      doneStepCount: db.$count(steps, and(belongsToTask, eq(steps.done, true))),
    })
    .from(tasks)
    .where(eq(tasks.status, status))
    .orderBy(desc(tasks.doneDate), desc(tasks.doneAt), desc(tasks.id))
    .limit(page.limit)
    .offset(page.offset)
    .all();
}

export function insertTask(db: Database, values: Pick<Task, 'title' | 'createdAt'>): Task {
  return db.insert(tasks).values(values).returning().get();
}

export function updateTask(db: Database, taskId: number, changes: Partial<Omit<Task, 'id'>>): void {
  db.update(tasks).set(changes).where(eq(tasks.id, taskId)).run();
}

export function clearMainTask(db: Database, date: LocalDate): void {
  db.update(tasks).set({ mainForDate: null }).where(eq(tasks.mainForDate, date)).run();
}

/** Deletes the task and, by cascade, its steps. Their coin events remain. */
export function deleteTask(db: Database, taskId: number): void {
  db.delete(tasks).where(eq(tasks.id, taskId)).run();
}
