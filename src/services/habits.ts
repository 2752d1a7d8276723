import type { Database } from '@/db/database';
import { toLocalDate } from '@/domain/dates';
import { HABIT_NAME_RULE, type HabitDraft, isOnTime } from '@/domain/habits';
import { requireValidText } from '@/domain/text';
import { toLocalTime } from '@/domain/times';
import { deleteHabitLog, findHabitLog, insertHabitLog } from '@/repositories/habitLogs';
import { getHabit, type Habit, insertHabit, updateHabit } from '@/repositories/habits';

import { grantAward, reverseAward } from './ledger';

export function createHabit(db: Database, draft: HabitDraft, now: Date): Habit {
  const name = requireValidText(draft.name, HABIT_NAME_RULE);
  return insertHabit(db, { ...draft, name, createdAt: now });
}

export function editHabit(db: Database, { id, ...changes }: Omit<Habit, 'createdAt'>): void {
  updateHabit(db, id, { ...changes, name: requireValidText(changes.name, HABIT_NAME_RULE) });
}

/** Logs the habit for today and grants its award, or removes today's log and reverses its award. */
export function toggleHabit(db: Database, habitId: number, now: Date): void {
  const date = toLocalDate(now);
  db.transaction((tx) => {
    const existingLog = findHabitLog(tx, habitId, date);
    if (existingLog) {
      deleteHabitLog(tx, existingLog.id);
      reverseAward(tx, 'habit', existingLog.id, now);
    } else {
      const { minAmount, targetTime } = getHabit(tx, habitId);
      const onTime = targetTime !== null && isOnTime(toLocalTime(now), targetTime);
      const log = insertHabitLog(tx, { habitId, date, amount: minAmount, onTime, doneAt: now });
      grantAward(tx, 'habit', log.id, now);
    }
  });
}
