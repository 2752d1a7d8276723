import type { LocalDate } from '@/domain/dates';
import { findReflection, listReflections } from '@/repositories/reflections';
import { saveReflection } from '@/services/reflections';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';
import { useDatabaseSnapshot } from '@/shared/data/useDatabaseSnapshot';
import { usePagedDatabaseQuery } from '@/shared/data/usePagedDatabaseQuery';

export function useReflection(date: LocalDate) {
  return useDatabaseQuery(['reflections', 'byDate', date], (db) => findReflection(db, date));
}

export function useReflectionSnapshot(date: LocalDate) {
  return useDatabaseSnapshot((db) => findReflection(db, date));
}

export function useReflections() {
  return usePagedDatabaseQuery(['reflections', 'list'], listReflections);
}

export function useSaveReflection() {
  return useDatabaseMutation(saveReflection, { invalidates: ['reflections'], isSingleUse: true });
}
