import { seedTask } from '@dev/sampleData/tasks';
import { pressButton } from '@dev/testing/actions';
import { createTestDatabase } from '@dev/testing/createTestDatabase';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

async function renderWithFailingFirstOpen() {
  const { db, executor } = await createTestDatabase();
  executor.executeStatement('UPDATE profile SET onboarded_at = 1');
  seedTask(db, {}, new Date('2027-01-08T08:00'));
  const openSqlExecutor = jest
    .fn()
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockResolvedValue(executor);
  await renderApp({ adapters: { openSqlExecutor } });
}

test('shows the error screen when the database fails to open', async () => {
  await renderWithFailingFirstOpen();

  expect(screen.getByRole('heading', { name: 'Waddle tripped' })).toBeOnTheScreen();
});

test('shows the stored data after a retry', async () => {
  await renderWithFailingFirstOpen();

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox', { name: 'Write the report' })).toBeOnTheScreen();
});

test('shows the error screen when a read fails', async () => {
  const { executor } = await renderApp({ seedDatabase: seedTask });
  executor.failurePattern = /^select/;

  await pressButton('Pick another');

  expect(screen.getByRole('heading', { name: 'Waddle tripped' })).toBeOnTheScreen();
});
