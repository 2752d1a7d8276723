import { FAKE_SPLIT_DELAY_MS } from '@dev/fakes/FakeTaskSplitter';
import { seedTask } from '@dev/sampleData/tasks';
import { doubleTapButton, pressButton, typeText } from '@dev/testing/actions';
import { advanceTime } from '@dev/testing/device';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { steps } from '@/db/schema';

const FAILURE_MESSAGE = "Couldn't split now, add steps yourself";

async function startSplit(mode) {
  const { db, taskSplitter } = await renderApp({ seedDatabase: seedTask });
  taskSplitter.mode = mode;
  await pressButton('Split with AI');
  return { taskSplitter, listStoredSteps: () => db.select().from(steps).all() };
}

async function finishSplit(mode) {
  const context = await startSplit(mode);
  await advanceTime(FAKE_SPLIT_DELAY_MS);
  return context;
}

test('shows a spinner while the request runs', async () => {
  await startSplit('hang');

  expect(screen.getByRole('progressbar', { name: 'Splitting the task' })).toBeOnTheScreen();
});

test('stores accepted steps with source "ai"', async () => {
  const { listStoredSteps } = await finishSplit('succeed');

  await pressButton('Accept steps');

  expect(screen.getByText('0 of 4 steps')).toBeOnTheScreen();
  expect(listStoredSteps()).toMatchObject([
    { title: 'Open the document', minutes: 5, source: 'ai' },
    { title: 'List the three main points', minutes: 10, source: 'ai' },
    { title: 'Draft the first section', minutes: 15, source: 'ai' },
    { title: 'Read it through once', minutes: 10, source: 'ai' },
  ]);
});

test('stores the steps once on a double tap', async () => {
  const { listStoredSteps } = await finishSplit('succeed');

  await doubleTapButton('Accept steps');

  expect(listStoredSteps()).toHaveLength(4);
});

test('normalizes an out-of-range reply', async () => {
  const { listStoredSteps } = await finishSplit('out-of-range');

  await pressButton('Accept steps');

  expect(listStoredSteps().map((step) => step.minutes)).toEqual([5, 15, 7, 5, 15, 15, 5, 12]);
});

test('stores nothing when the steps are discarded', async () => {
  const { listStoredSteps } = await finishSplit('succeed');

  await pressButton('Discard');

  expect(listStoredSteps()).toEqual([]);
});

test('aborts the request on cancel', async () => {
  const { taskSplitter } = await startSplit('hang');

  await pressButton('Cancel');

  expect(taskSplitter.requests[0].signal.aborted).toBe(true);
});

test('ignores the late reply of a cancelled request', async () => {
  const { taskSplitter } = await startSplit('succeed');
  await pressButton('Cancel');
  taskSplitter.mode = 'hang';
  await pressButton('Split with AI');

  await advanceTime(FAKE_SPLIT_DELAY_MS);

  expect(screen.getByText('Finding small steps…')).toBeOnTheScreen();
});

test('shows the failure message after 20 s without a reply', async () => {
  await startSplit('hang');

  await advanceTime(20_000);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('adds a manual step of 10 minutes after a failure', async () => {
  const { listStoredSteps } = await finishSplit('fail');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();

  await pressButton('Add step');
  await typeText('Step title', 'Open the laptop');
  await pressButton('Add step');

  expect(listStoredSteps()).toMatchObject([
    { title: 'Open the laptop', minutes: 10, source: 'manual' },
  ]);
});

test('shows the steps when a retry succeeds', async () => {
  const { taskSplitter } = await finishSplit('fail');
  taskSplitter.mode = 'succeed';

  await pressButton('Try again');
  await advanceTime(FAKE_SPLIT_DELAY_MS);

  expect(screen.getByText('Does this feel doable?')).toBeOnTheScreen();
});
