import { FakeNotifier } from '@dev/fakes/FakeNotifier';
import { seedHabit } from '@dev/sampleData/habits';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { updateHabit } from '@/repositories/habits';
import { updateProfile } from '@/repositories/profile';

import { clearReminders, syncReminders } from './reminders';

let db, notifier, habitId;

/** Starts a sync and resolves once it has scheduled its first reminder. */
function startSync() {
  return new Promise((resolve) => {
    jest.spyOn(notifier, 'schedule').mockImplementationOnce(async () => resolve());
    syncReminders(db, notifier);
  });
}

beforeEach(async () => {
  ({ db } = await createTestDatabase());
  updateProfile(db, { notificationsEnabled: true });
  habitId = seedHabit(db, { reminderTime: '18:00' });
  notifier = new FakeNotifier();
});

test('overlapping syncs leave one reminder per date, at the newer time', async () => {
  await startSync();
  updateHabit(db, habitId, { reminderTime: '19:00' });

  await syncReminders(db, notifier);

  const datedReminders = [...notifier.pendingReminders.values()].filter(({ time }) => time.date);
  expect(datedReminders.map(({ time }) => time.time)).toEqual(Array(60).fill('19:00'));
  expect(new Set(datedReminders.map(({ time }) => time.date)).size).toBe(60);
});

test('clearReminders waits for a running sync', async () => {
  await startSync();

  await clearReminders(notifier);
  await new Promise(setImmediate);

  expect(notifier.pendingReminders.size).toBe(0);
});

test('a sync runs after the previous one failed', async () => {
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(syncReminders(db, notifier)).rejects.toThrow('scheduling failed');

  await syncReminders(db, notifier);

  expect(notifier.pendingReminders.size).toBe(62);
});
