import type { LocalDate } from '@/domain/dates';
import {
  deleteTask,
  findMainTask,
  findTask,
  findUnfinishedMainTask,
  getTask,
  hasTasks,
  listTasksDoneOn,
  listTaskSummaries,
  type Task,
} from '@/repositories/tasks';
import {
  completeTask,
  createMainTask,
  createTask,
  renameTask,
  reopenTask,
  setMainTask,
} from '@/services/tasks';
import { AWARD_RESOURCES } from '@/shared/data/queryClient';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';
import { useDatabaseSnapshot } from '@/shared/data/useDatabaseSnapshot';
import { usePagedDatabaseQuery } from '@/shared/data/usePagedDatabaseQuery';

export function useTask(taskId: number) {
  return useDatabaseQuery(['tasks', 'byId', taskId], (db) => findTask(db, taskId));
}

export function useTaskSnapshot(taskId: number) {
  return useDatabaseSnapshot((db) => getTask(db, taskId));
}

export function useMainTask(date: LocalDate) {
  return useDatabaseQuery(['tasks', 'main', date], (db) => findMainTask(db, date));
}

export function useUnfinishedMainTask(date: LocalDate) {
  return useDatabaseQuery(['tasks', 'unfinished', date], (db) => findUnfinishedMainTask(db, date));
}

export function useTasksDoneOn(date: LocalDate) {
  return useDatabaseQuery(['tasks', 'doneOn', date], (db) => listTasksDoneOn(db, date));
}

export function useHasTasks() {
  return useDatabaseQuery(['tasks', 'exists'], hasTasks);
}

export function useTaskSummaries(status: Task['status']) {
  return usePagedDatabaseQuery(['tasks', 'steps', 'summaries', status], (db, page) =>
    listTaskSummaries(db, status, page),
  );
}

export function useCreateTask() {
  return useDatabaseMutation(createTask, { invalidates: ['tasks'] });
}

export function useCreateMainTask() {
  return useDatabaseMutation(createMainTask, { invalidates: ['tasks'], isSingleUse: true });
}

export function useSetMainTask() {
  return useDatabaseMutation(setMainTask, { invalidates: ['tasks'] });
}

export function useRenameTask() {
  return useDatabaseMutation(renameTask, { invalidates: ['tasks'], isSingleUse: true });
}

export function useCompleteTask() {
  return useDatabaseMutation(completeTask, { invalidates: ['tasks', ...AWARD_RESOURCES] });
}

export function useReopenTask() {
  return useDatabaseMutation(reopenTask, { invalidates: ['tasks', ...AWARD_RESOURCES] });
}

export function useDeleteTask() {
  return useDatabaseMutation(deleteTask, { invalidates: ['tasks'], isSingleUse: true });
}
