import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedTask } from '@dev/sampleData/tasks';
import { doubleTapButton, pressButton, pressCheckbox, typeText } from '@dev/testing/actions';
import { advanceTime, resumeApp } from '@dev/testing/device';
import { failStatements } from '@dev/testing/failStatements';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { tasks } from '@/db/schema';
import { findMainTask } from '@/repositories/tasks';

const THREE_STEPS = FAKE_STEPS.slice(0, 3);

const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const renderWithTask = (task, options) =>
  renderApp({ ...options, seedDatabase: (db) => seedTask(db, task) });

async function saveTitle(title) {
  await typeText('Write one thing', title);
  await pressButton('Save task');
}

describe('without a main task', () => {
  test("saves the title as today's main task with 0 steps", async () => {
    await renderApp();

    await saveTitle('Write the report');

    expect(getCheckbox('Write the report')).not.toBeChecked();
    expect(screen.getByText('No steps yet. Let’s make it small.')).toBeOnTheScreen();
  });

  test('shows a message for a blank title', async () => {
    await renderApp();

    await saveTitle('   ');

    expect(screen.getByRole('alert')).toHaveTextContent('Write a few words first.');
  });

  test('keeps a title of 81 graphemes in the field, with a counter and a message', async () => {
    await renderApp();

    await saveTitle('a'.repeat(81));

    expect(screen.getByLabelText('Write one thing')).toHaveDisplayValue('a'.repeat(81));
    expect(screen.getByText('81/80')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Tasks can be up to 80 characters.');
  });

  test('replaces pasted line breaks with spaces', async () => {
    await renderApp();

    await typeText('Write one thing', 'Write\nthe report');

    expect(screen.getByLabelText('Write one thing').props.value).toBe('Write the report');
  });

  test('keeps the title and shows a message when the write fails', async () => {
    const { executor } = await renderApp();
    failStatements(executor, /^insert/);

    await saveTitle('Write the report');

    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write one thing')).toHaveDisplayValue('Write the report');
  });

  test('creates one task on a double tap', async () => {
    const { db } = await renderApp();
    await typeText('Write one thing', 'Write the report');

    await doubleTapButton('Save task');

    expect(db.select().from(tasks).all()).toHaveLength(1);
  });

  test('omits "Pick another" while no task exists', async () => {
    await renderApp();

    expect(screen.queryByRole('button', { name: 'Pick another' })).toBeNull();
  });

  test('offers "Pick another" when a task exists', async () => {
    await renderWithTask({ isMain: false });

    expect(screen.getByRole('button', { name: 'Pick another' })).toBeOnTheScreen();
  });

  test('continues the most recent open main task in one tap', async () => {
    await renderApp({
      seedDatabase: (db) => {
        seedTask(db, { title: 'Older' }, new Date('2027-01-04T09:00'));
        seedTask(db, { title: 'Recent' }, new Date('2027-01-05T09:00'));
        seedTask(db, { title: 'Finished', isDone: true }, new Date('2027-01-06T09:00'));
      },
    });

    await pressButton('Continue today');

    expect(getCheckbox('Recent')).toBeOnTheScreen();
  });
});

describe('with a main task', () => {
  test('shows a strikethrough and 8 coins after checking 3 steps and the task', async () => {
    await renderWithTask({ steps: THREE_STEPS });

    for (const step of THREE_STEPS) await pressCheckbox(step.title);
    await pressCheckbox('Write the report');

    expect(screen.getByText('Write the report')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(screen.getByLabelText('8 coins')).toBeOnTheScreen();
  });

  test('shows the done step count and the remaining minutes', async () => {
    await renderWithTask({ steps: FAKE_STEPS, doneStepCount: 1 });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    expect(screen.getByText('1 of 4 steps')).toBeOnTheScreen();
    expect(screen.getByText('35 min to go')).toBeOnTheScreen();
  });

  test('shows no total when over 120 minutes remain', async () => {
    await renderWithTask({ steps: [60, 60, 1].map((minutes) => ({ title: 'Write', minutes })) });

    expect(screen.getByText('One at a time')).toBeOnTheScreen();
  });

  test('emphasizes the first undone step when a later step is checked', async () => {
    await renderWithTask({ steps: FAKE_STEPS, doneStepCount: 1 });

    await pressCheckbox('Draft the first section');

    expect(getCheckbox('List the three main points')).toHaveTextContent(/Next step/);
  });

  test('leaves the task open when the last step is checked', async () => {
    await renderWithTask({ steps: THREE_STEPS, doneStepCount: 2 });

    await pressCheckbox('Draft the first section');

    expect(getCheckbox('Write the report')).not.toBeChecked();
    expect(screen.getByText('Ready to check off')).toBeOnTheScreen();
  });

  test('reverses the coin of an unchecked step', async () => {
    await renderWithTask({ steps: THREE_STEPS, doneStepCount: 2 });

    await pressCheckbox('Open the document');

    expect(screen.getByLabelText('1 coin')).toBeOnTheScreen();
  });

  test('reverts the check when the write fails', async () => {
    const { executor } = await renderWithTask({ steps: THREE_STEPS });
    failStatements(executor, /^insert/);

    await pressCheckbox('Open the document');

    expect(getCheckbox('Open the document')).not.toBeChecked();
  });

  test('omits "Add step" once the task is done', async () => {
    await renderWithTask({ steps: THREE_STEPS, isDone: true });

    expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
  });

  test('lists a replaced done main task under the card', async () => {
    await renderApp({
      seedDatabase: (db) => {
        seedTask(db, { title: 'Send the tax form', isDone: true });
        seedTask(db);
      },
    });

    expect(screen.getByText('Send the tax form')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });
});

describe('at midnight', () => {
  test('removes the done main task while the app is open', async () => {
    await renderWithTask({ isDone: true }, { now: '2027-01-08T23:59' });

    await advanceTime(60_000);

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(screen.queryByText('Write the report')).toBeNull();
  });

  test('removes the done main task on return to the foreground', async () => {
    await renderWithTask({ isDone: true });

    await resumeApp('2027-01-09T07:00');

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(screen.queryByText('Write the report')).toBeNull();
  });

  test('writes with the date at the moment of the tap', async () => {
    const { db } = await renderApp({ now: '2027-01-08T23:59' });
    await typeText('Write one thing', 'Write the report');
    jest.setSystemTime(new Date('2027-01-09T00:00'));

    await pressButton('Save task');

    expect(findMainTask(db, '2027-01-09').title).toBe('Write the report');
  });
});
