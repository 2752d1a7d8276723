import type { Database } from '@/db/database';
import { toLocalDate } from '@/domain/dates';
import type { Reflection } from '@/domain/reflection';
import { saveReflection } from '@/services/reflections';

/** Saves a reflection through the service, by default today's with only the mood "Good". */
export function seedReflection(db: Database, values: Partial<Reflection> = {}): void {
  saveReflection(db, { date: toLocalDate(new Date()), mood: 4, tags: [], note: null, ...values });
}
