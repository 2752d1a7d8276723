import type { FakeNotifier } from '@dev/fakes/FakeNotifier';

import { SYNC_DELAY_MS } from '@/features/reminders/ReminderSync';

import { advanceTime } from './device';

/** Waits for the next sync, then lists the pending reminders as `<id> <time>`. */
export async function listPendingReminders(notifier: FakeNotifier) {
  await advanceTime(SYNC_DELAY_MS);
  return [...notifier.pendingReminders.values()].map(({ id, time }) => `${id} ${time.time}`);
}
