import type { Database } from '@/db/database';
import type { LocalDate } from '@/domain/dates';
import type { HabitDraft } from '@/domain/habits';
import { updateHabit } from '@/repositories/habits';
import { createHabit, toggleHabit } from '@/services/habits';

export interface SampleHabit extends Partial<HabitDraft> {
  logDates?: readonly LocalDate[];
  archived?: boolean;
}

const DEFAULT_DRAFT: HabitDraft = {
  name: 'Stretch',
  unitType: 'minutes',
  minAmount: 2,
  targetTime: null,
  reminderTime: null,
};

/** Creates a habit through the services, with a log at noon on each of `logDates`. */
export function seedHabit(db: Database, sampleHabit: SampleHabit = {}, now = new Date()): number {
  const { logDates = [], archived = false, ...draft } = sampleHabit;
  const habitId = createHabit(db, { ...DEFAULT_DRAFT, ...draft }, now).id;
  for (const date of logDates) toggleHabit(db, habitId, new Date(`${date}T12:00`));
  updateHabit(db, habitId, { archived });
  return habitId;
}
