import { seedHabit } from '@dev/sampleData/habits';
import { seedPartner } from '@dev/sampleData/partner';
import { seedReflection } from '@dev/sampleData/reflections';
import { seedTask } from '@dev/sampleData/tasks';
import { pickTime, pressButton, pressCheckbox, pressTab, typeText } from '@dev/testing/actions';
import { resumeApp } from '@dev/testing/device';
import { dumpTables } from '@dev/testing/dumpTables';
import { failStatements } from '@dev/testing/failStatements';
import { listPendingReminders } from '@dev/testing/listPendingReminders';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { listHabits } from '@/repositories/habits';

let db, executor, notifier;

const toggleReminders = () => fireEvent.press(screen.getByRole('switch', { name: 'Reminders' }));

beforeEach(async () => {
  ({ db, executor, notifier } = await renderApp({
    seedDatabase: (db) => {
      seedPartner(db);
      seedReflection(db);
      seedTask(db, { isMain: false });
      seedHabit(db, { reminderTime: '18:00', logDates: ['2027-01-07'] });
    },
  }));
  await listPendingReminders(notifier);
  await typeText('Write one thing', 'An unsaved title');
  await pressTab('Settings');
});

describe('reminders', () => {
  test.each([
    [/^Wake time/, 'morning 10:30'],
    [/^Bedtime/, 'evening 09:30'],
    [/^Stretch/, 'habit-1-2027-01-08 10:30'],
  ])('changing %s to 10:30 schedules "%s"', async (buttonName, expectedReminder) => {
    await pickTime(buttonName, '10:30');

    expect(await listPendingReminders(notifier)).toContain(expectedReminder);
  });

  test('switching off cancels all reminders', async () => {
    await toggleReminders();

    expect(await listPendingReminders(notifier)).toEqual([]);
  });

  test('switching on schedules them again', async () => {
    await toggleReminders();
    await listPendingReminders(notifier);

    await toggleReminders();

    expect(await listPendingReminders(notifier)).toHaveLength(62);
  });

  test('the switch stays off when permission is denied', async () => {
    await toggleReminders();
    notifier.permission = 'denied';

    await toggleReminders();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('granting permission through the link to the system settings switches them on', async () => {
    notifier.permission = 'blocked';
    await resumeApp();

    await pressButton('Open phone settings');
    await resumeApp();

    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('redo onboarding', () => {
  let tablesBefore;

  beforeEach(async () => {
    tablesBefore = dumpTables(executor);
    await pressButton(/^Redo onboarding/);
    await pressButton('Start again');
    await pressButton('Continue');
    await pressCheckbox('Read');
    await pressButton('Continue with 1 habit');
  });

  test('archives the old habits and creates the chosen ones', async () => {
    await pressButton('Keep reminders');

    expect(listHabits(db)).toMatchObject([
      { name: 'Read', archived: false },
      { name: 'Stretch', archived: true },
    ]);
  });

  test('keeps the tasks, habit logs, reflections and partner', async () => {
    const { tasks, habit_logs, reflections, partner } = tablesBefore;

    await pressButton('Keep reminders');

    expect(dumpTables(executor)).toMatchObject({ tasks, habit_logs, reflections, partner });
  });

  test("cancels the old habits' reminders", async () => {
    await pressButton('Keep reminders');

    expect(await listPendingReminders(notifier)).toEqual(['morning 07:00', 'evening 22:00']);
  });

  test('cancels all reminders when they are turned off on the last page', async () => {
    await pressButton('Turn them off');

    expect(await listPendingReminders(notifier)).toEqual([]);
  });

  test('ends on Home', async () => {
    await pressButton('Keep reminders');

    expect(screen.getByRole('checkbox', { name: 'Read, 5 min' })).toBeOnTheScreen();
  });

  test('changes nothing when cancelled on the last page', async () => {
    for (let pageCount = 0; pageCount < 3; pageCount++) await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(dumpTables(executor)).toEqual(tablesBefore);
  });
});

describe('delete all data', () => {
  async function deleteAllData(word) {
    await pressButton('Delete all data');
    await typeText('Type “delete” to confirm', word);
    await pressButton('Delete all data');
  }

  test('deletes nothing without the confirmation word', async () => {
    await deleteAllData('delet');

    expect(listHabits(db)).toHaveLength(1);
  });

  test('accepts the word in any case and with surrounding spaces', async () => {
    await deleteAllData(' Delete ');

    expect(listHabits(db)).toEqual([]);
  });

  test('shows onboarding with no reminder pending', async () => {
    await deleteAllData('delete');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(await listPendingReminders(notifier)).toEqual([]);
  });

  test('shows a message when the purge of the database file fails', async () => {
    failStatements(executor, /^VACUUM/);

    await deleteAllData('delete');

    expect(screen.getByText(/Free up some space, then reopen it/)).toBeOnTheScreen();
  });

  test('repeats the purge on the next launch', async () => {
    await deleteAllData('delete');
    await screen.unmount();
    const executeStatement = jest.spyOn(executor, 'executeStatement');

    await renderApp({ adapters: { openSqlExecutor: async () => executor } });

    expect(executeStatement).toHaveBeenCalledWith('VACUUM', []);
  });

  test('leaves no cached data for the next onboarding', async () => {
    await deleteAllData('delete');

    for (const name of ['Get started', 'Continue', 'Continue without habits', 'Not now'])
      await pressButton(name);

    expect(screen.getByLabelText('0 coins')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write one thing')).toHaveDisplayValue('');
  });
});
