import { seedHabit } from '@dev/sampleData/habits';
import { pressButton, pressCheckbox } from '@dev/testing/actions';
import { resumeApp } from '@dev/testing/device';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openHabits(habit, now) {
  await renderApp({ now, seedDatabase: (db) => seedHabit(db, habit) });
  await pressButton('See all habits');
}

test('shows current streak 2 and total 2 for logs on D-3 and D-1', async () => {
  await openHabits({ logDates: ['2027-01-05', '2027-01-07'] });

  expect(screen.getByLabelText('Current streak 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total days 2')).toBeOnTheScreen();
});

test('shows current streak 0 and the unchanged best streak for a last log on D-3', async () => {
  await openHabits({ logDates: ['2027-01-04', '2027-01-05'] });

  expect(screen.getByLabelText('Current streak 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak 2')).toBeOnTheScreen();
});

test('says that today continues the streak after one missed day', async () => {
  await openHabits({ logDates: ['2027-01-06'] });

  expect(screen.getByText('Rested yesterday. Today keeps it going.')).toBeOnTheScreen();
});

test('counts a log dated after today only once its date arrives', async () => {
  await openHabits({ logDates: ['2027-09-06'] }, '2027-09-01T09:00');
  expect(screen.getByLabelText('Current streak 0')).toBeOnTheScreen();

  await resumeApp('2027-09-06T09:00');

  expect(screen.getByLabelText('Current streak 1')).toBeOnTheScreen();
});

test('shows a log made on Home since the last visit', async () => {
  await openHabits();
  await pressButton('Back');

  await pressCheckbox(/^Stretch/);
  await pressButton('See all habits');

  expect(screen.getByLabelText('Total days 1')).toBeOnTheScreen();
});

test('shows the empty state without active habits', async () => {
  await openHabits({ archived: true });

  expect(screen.getByText('Start very small')).toBeOnTheScreen();
});

test('restores an archived habit with its logs', async () => {
  await openHabits({ archived: true, logDates: ['2027-01-07'] });

  await pressButton('Restore Stretch');

  expect(screen.getByLabelText('Total days 1')).toBeOnTheScreen();
});
