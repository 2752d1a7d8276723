import type { Database } from '@/db/database';
import { toLocalDate } from '@/domain/dates';
import { buildReminderSchedule, type RemindedHabit } from '@/domain/reminders';
import type { Notifier } from '@/ports/Notifier';
import { type HabitWithLog, listHabitsWithLog } from '@/repositories/habits';
import { getProfile } from '@/repositories/profile';

let lastOperation = Promise.resolve();

/** Runs `operation` after the previous one settles, so that two schedules never interleave. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

/** Makes the pending notifications equal the schedule that the stored state defines. */
export function syncReminders(db: Database, notifier: Notifier): Promise<void> {
  return enqueueOperation(async () => {
    const pendingIds = await notifier.listPendingIds();
    const now = new Date();
    const habits = selectRemindedHabits(listHabitsWithLog(db, toLocalDate(now)));
    const reminders = buildReminderSchedule({ ...getProfile(db), habits }, now);
    const obsoleteIds = pendingIds.filter(
      (id) => !reminders.some((reminder) => reminder.id === id),
    );
    for (const id of obsoleteIds) await notifier.cancel(id);
    // Unchanged reminders are replaced too, because an Android alarm keeps its old time zone.
    for (const { id, time, text } of reminders) await notifier.schedule(id, time, text);
  });
}

/** Removes every notification, pending or delivered. */
export function clearReminders(notifier: Notifier): Promise<void> {
  return enqueueOperation(() => notifier.cancelAll());
}

export function selectRemindedHabits(habitsWithLog: HabitWithLog[]): RemindedHabit[] {
  return habitsWithLog.flatMap(({ habit: { id, name, reminderTime }, log }) =>
    reminderTime ? [{ id, name, reminderTime, isDoneToday: log !== null }] : [],
  );
}
