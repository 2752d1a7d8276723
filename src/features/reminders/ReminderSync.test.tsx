import { seedHabit } from '@dev/sampleData/habits';
import { pressButton, pressCheckbox } from '@dev/testing/actions';
import { resumeApp } from '@dev/testing/device';
import { listPendingReminders } from '@dev/testing/listPendingReminders';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const DAILY_REMINDERS = ['morning 07:00', 'evening 22:00'];
const TODAY_REMINDER = 'habit-1-2027-01-08 18:00';
const TOMORROW_REMINDER = 'habit-1-2027-01-09 18:00';

let notifier;

beforeEach(async () => {
  ({ notifier } = await renderApp({
    seedDatabase: (db) => {
      seedHabit(db, { reminderTime: '18:00' });
      seedHabit(db, { name: 'Read' });
    },
  }));
  expect(await listPendingReminders(notifier)).toContain(TODAY_REMINDER);
});

test("logging a habit cancels today's reminder and keeps tomorrow's", async () => {
  await pressCheckbox(/^Stretch/);

  expect((await listPendingReminders(notifier)).slice(0, 3)).toEqual([
    ...DAILY_REMINDERS,
    TOMORROW_REMINDER,
  ]);
});

test("undoing the log restores today's reminder", async () => {
  await pressCheckbox(/^Stretch/);
  await listPendingReminders(notifier);

  await pressCheckbox(/^Stretch/);

  expect(await listPendingReminders(notifier)).toContain(TODAY_REMINDER);
});

test('logging a habit without a reminder reschedules nothing', async () => {
  const schedule = jest.spyOn(notifier, 'schedule');

  await pressCheckbox(/^Read/);
  await listPendingReminders(notifier);

  expect(schedule).not.toHaveBeenCalled();
});

test.each([
  ['archiving a habit', [/^Archive habit/]],
  ['deleting a habit', ['Delete habit', 'Delete it']],
  ["clearing a habit's reminder", ['Remove reminder', 'Save']],
])('%s cancels all of its reminders', async (_title, buttonNames) => {
  await pressButton('See all habits');
  await pressButton(/^Stretch/);

  for (const name of buttonNames) await pressButton(name);

  expect(await listPendingReminders(notifier)).toEqual(DAILY_REMINDERS);
});

describe('after permission is revoked in the system settings', () => {
  beforeEach(async () => {
    notifier.permission = 'blocked';
    await resumeApp();
  });

  test('shows the reminders-off note', () => {
    expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
  });

  test('leaves nothing pending', async () => {
    expect(await listPendingReminders(notifier)).toEqual([]);
  });

  test('stays off when permission returns without an action in the app', async () => {
    notifier.permission = 'granted';

    await resumeApp();

    expect(await listPendingReminders(notifier)).toEqual([]);
  });
});
