import { doubleTapButton, pickTime, pressButton, pressCheckbox } from '@dev/testing/actions';
import { listPendingReminders } from '@dev/testing/listPendingReminders';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { listHabits } from '@/repositories/habits';
import { getProfile } from '@/repositories/profile';

let db, notifier;

async function skipToRemindersPage() {
  await pressButton('Continue');
  await pressButton('Continue without habits');
}

beforeEach(async () => {
  ({ db, notifier } = await renderApp({ isOnboarded: false }));
  await pressButton('Get started');
});

test('leads to the empty Home with 0 coins', async () => {
  await pickTime(/^Bedtime/, '23:00');
  await skipToRemindersPage();
  await pressButton('Turn on reminders');

  expect(screen.getByLabelText('Write one thing')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 coins')).toBeOnTheScreen();
});

test('schedules the reminders at the picked times', async () => {
  await pickTime(/^Wake time/, '09:15');
  await pickTime(/^Bedtime/, '01:30');
  await skipToRemindersPage();
  await pressButton('Turn on reminders');

  expect(await listPendingReminders(notifier)).toEqual(['morning 09:15', 'evening 00:30']);
});

test('creates the selected starter habits with their adjusted goals', async () => {
  await pressButton('Continue');
  await pressCheckbox('Drink water');
  await pressButton('Read, 5 min');
  await pressButton('Decrease amount');
  await pressButton('Done');
  await pickTime(/^Get up/, '07:30');
  await pressButton('Continue with 3 habits');
  await pressButton('Not now');

  expect(listHabits(db)).toMatchObject([
    { name: 'Drink water', unitType: 'count', minAmount: 1 },
    { name: 'Read', unitType: 'minutes', minAmount: 4 },
    { name: 'Get up', unitType: 'time', targetTime: '07:30' },
  ]);
});

test('creates the habits once on a double tap', async () => {
  await pressButton('Continue');
  await pressCheckbox('Stretch');
  await pressButton('Continue with 1 habit');

  await doubleTapButton('Not now');

  expect(listHabits(db)).toHaveLength(1);
});

describe('when permission is denied', () => {
  beforeEach(async () => {
    notifier.permission = 'denied';
    await skipToRemindersPage();
    await pressButton('Turn on reminders');
  });

  test('shows the reminders-off note', () => {
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  test('finishes with notifications disabled and nothing scheduled', async () => {
    await pressButton('Continue');

    expect(getProfile(db)).toMatchObject({
      notificationsEnabled: false,
      onboardedAt: expect.any(Date),
    });
    expect(await listPendingReminders(notifier)).toEqual([]);
  });
});
