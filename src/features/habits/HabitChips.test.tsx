import { seedHabit } from '@dev/sampleData/habits';
import { pressCheckbox } from '@dev/testing/actions';
import { advanceTime, resumeApp } from '@dev/testing/device';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

const TIME_HABIT = { name: 'Lights out', unitType: 'time', minAmount: null, targetTime: '23:50' };

const getChip = () => screen.getByRole('checkbox');
const renderWithHabit = (habit, now) =>
  renderApp({ now, seedDatabase: (db) => seedHabit(db, habit) });

test('a tap logs the habit and awards 3 coins', async () => {
  await renderWithHabit();

  await pressCheckbox('Stretch, 2 min');

  expect(getChip()).toBeChecked();
  expect(screen.getByLabelText('3 coins')).toBeOnTheScreen();
});

test('a second tap removes the log and its coins', async () => {
  await renderWithHabit({ logDates: ['2027-01-08'] });

  await pressCheckbox('Stretch, 2 min');

  expect(getChip()).not.toBeChecked();
  expect(screen.getByLabelText('0 coins')).toBeOnTheScreen();
});

test('shows "on time" for a log 20 minutes after the target, across midnight', async () => {
  await renderWithHabit(TIME_HABIT, '2027-01-08T00:10');

  await pressCheckbox('Lights out, 11:50 PM');

  expect(getChip()).toHaveAccessibleName('Lights out, on time');
});

test("shows the target in the phone's 24-hour format", async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  await renderWithHabit(TIME_HABIT);

  expect(getChip()).toHaveAccessibleName('Lights out, 23:50');
});

test('follows a change of the 24-hour setting on return to the foreground', async () => {
  await renderWithHabit(TIME_HABIT);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  await resumeApp();

  expect(getChip()).toHaveAccessibleName('Lights out, 23:50');
});

test('resets when midnight passes with the app open', async () => {
  await renderWithHabit({ logDates: ['2027-01-08'] }, '2027-01-08T23:59');

  await advanceTime(60_000);

  expect(getChip()).not.toBeChecked();
});

test('resets when midnight passes in the background', async () => {
  await renderWithHabit({ logDates: ['2027-01-08'] });

  await resumeApp('2027-01-09T07:00');

  expect(getChip()).not.toBeChecked();
});
