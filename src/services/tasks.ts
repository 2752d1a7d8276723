import type { Database } from '@/db/database';
import { toLocalDate } from '@/domain/dates';
import { TASK_TITLE_RULE } from '@/domain/tasks';
import { requireValidText } from '@/domain/text';
import { clearMainTask, findTask, insertTask, type Task, updateTask } from '@/repositories/tasks';

import { grantAward, reverseAward } from './ledger';

export function createTask(db: Database, title: string, now: Date): Task {
  return insertTask(db, { title: requireValidText(title, TASK_TITLE_RULE), createdAt: now });
}

/** Creates a task as today's main task and returns its id. */
export function createMainTask(db: Database, title: string, now: Date): number {
  return db.transaction((tx) => {
    const { id } = createTask(tx, title, now);
    setMainTask(tx, id, now);
    return id;
  });
}

/** Makes the task today's main task. Does nothing unless the task is open. */
export function setMainTask(db: Database, taskId: number, now: Date): void {
  const today = toLocalDate(now);
  db.transaction((tx) => {
    if (findTask(tx, taskId)?.status !== 'open') return;
    clearMainTask(tx, today);
    updateTask(tx, taskId, { mainForDate: today });
  });
}

export function renameTask(db: Database, { id, title }: Pick<Task, 'id' | 'title'>): void {
  updateTask(db, id, { title: requireValidText(title, TASK_TITLE_RULE) });
}

/** Marks the task done and grants its award. Does nothing unless the task is open. */
export function completeTask(db: Database, taskId: number, now: Date): void {
  db.transaction((tx) => {
    if (findTask(tx, taskId)?.status !== 'open') return;
    updateTask(tx, taskId, { status: 'done', doneAt: now, doneDate: toLocalDate(now) });
    grantAward(tx, 'task', taskId, now);
  });
}

/** Marks the task open and reverses its award. Does nothing unless the task is done. */
export function reopenTask(db: Database, taskId: number, now: Date): void {
  db.transaction((tx) => {
    if (findTask(tx, taskId)?.status !== 'done') return;
    updateTask(tx, taskId, { status: 'open', doneAt: null, doneDate: null });
    reverseAward(tx, 'task', taskId, now);
  });
}
