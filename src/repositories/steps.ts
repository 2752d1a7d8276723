import { and, eq, gte, sql } from 'drizzle-orm/sql';

import type { Database } from '@/db/database';
import { steps } from '@/db/schema';

export type Step = typeof steps.$inferSelect;
type NewStep = typeof steps.$inferInsert;

export function findStep(db: Database, stepId: number): Step | null {
  return db.select().from(steps).where(eq(steps.id, stepId)).get() ?? null;
}

export function getStep(db: Database, stepId: number): Step {
  const step = findStep(db, stepId);
  if (!step) throw new Error(`no step exists with id ${stepId}`);
  return step;
}

export function listSteps(db: Database, taskId: number): Step[] {
  return db.select().from(steps).where(eq(steps.taskId, taskId)).orderBy(steps.position).all();
}

export function insertSteps(db: Database, newSteps: NewStep[]): void {
  db.insert(steps).values(newSteps).run();
}

export function updateStep(db: Database, stepId: number, changes: Partial<Omit<Step, 'id'>>): void {
  db.update(steps).set(changes).where(eq(steps.id, stepId)).run();
}

/** Frees `position` by adding 1 to the position of each step of the task at or after it. */
export function shiftStepPositions(db: Database, taskId: number, position: number): void {
  db.update(steps)
    .set({ position: sql`${steps.position} + 1` })
    .where(and(eq(steps.taskId, taskId), gte(steps.position, position)))
    .run();
}

/** Deletes the step. Its coin events remain. */
export function deleteStep(db: Database, stepId: number): void {
  db.delete(steps).where(eq(steps.id, stepId)).run();
}
