import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedTask } from '@dev/sampleData/tasks';
import { pressButton, pressCheckbox } from '@dev/testing/actions';
import { advanceTime } from '@dev/testing/device';
import { renderApp } from '@dev/testing/renderApp';
import { renderWithPartner } from '@dev/testing/renderWithPartner';
import { screen } from '@testing-library/react-native';

const seedDatabase = (db) => seedTask(db, { steps: FAKE_STEPS });
const toggleFirstStep = () => pressCheckbox('Open the document');

test('shows neither the partner nor the dot before the egg is received', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /^Visit/ })).toBeNull();
  expect(screen.getByLabelText('Raise')).toBeOnTheScreen();
});

test('opens Raise on a tap', async () => {
  await renderWithPartner();

  await pressButton('Visit Mochi');

  expect(screen.getByRole('heading', { name: 'Mochi' })).toBeOnTheScreen();
});

test('holds the happy pose for 1600 ms after a check-off', async () => {
  await renderWithPartner({ growthPoints: 40 }, { seedDatabase });

  await toggleFirstStep();
  expect(screen.getByTestId('baby-happy')).toBeOnTheScreen();

  await advanceTime(1600);
  expect(screen.getByTestId('baby-idle')).toBeOnTheScreen();
});

test('returns to the idle pose on an undo', async () => {
  await renderWithPartner({ growthPoints: 40 }, { seedDatabase });
  await toggleFirstStep();

  await toggleFirstStep();

  expect(screen.getByTestId('baby-idle')).toBeOnTheScreen();
});

test('shows the dot but no toast for a stage reached before launch', async () => {
  await renderWithPartner({ growthPoints: 30, celebratedStage: 'egg' });

  expect(screen.getByLabelText('Raise, new stage')).toBeOnTheScreen();
  expect(screen.queryByText('Mochi hatched!')).toBeNull();
});

describe('when a check-off reaches a stage', () => {
  beforeEach(async () => {
    await renderWithPartner({ growthPoints: 29 }, { seedDatabase });
    await toggleFirstStep();
  });

  test('stays on Home, with a toast and a dot on the Raise tab', () => {
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
    expect(screen.getByText('Mochi hatched!')).toBeOnTheScreen();
    expect(screen.getByLabelText('Raise, new stage')).toBeOnTheScreen();
  });

  test('opens the celebration from the toast', async () => {
    await pressButton('Visit');

    expect(screen.getByRole('heading', { name: 'Mochi hatched!' })).toBeOnTheScreen();
  });

  test('does not repeat the toast on the next check-off', async () => {
    await advanceTime(8000);

    await pressCheckbox('List the three main points');

    expect(screen.queryByText('Mochi hatched!')).toBeNull();
  });

  test('removes the dot when the check-off is undone', async () => {
    await toggleFirstStep();

    expect(screen.getByLabelText('Raise')).toBeOnTheScreen();
  });
});
