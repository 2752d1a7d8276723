import { seedTask } from '@dev/sampleData/tasks';
import { doubleTapButton, pressButton, typeText } from '@dev/testing/actions';
import { failStatements } from '@dev/testing/failStatements';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { listSteps } from '@/repositories/steps';

let db, executor, taskId;

const listTitles = () => listSteps(db, taskId).map((step) => step.title);

async function selectAccessibilityAction(stepTitle, actionName) {
  await fireEvent(screen.getByRole('checkbox', { name: stepTitle }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

beforeEach(async () => {
  const steps = ['Plan', 'Draft', 'Send'].map((title) => ({ title, minutes: 10 }));
  ({ db, executor } = await renderApp({
    seedDatabase: (db) => (taskId = seedTask(db, { steps, doneStepCount: 1 })),
  }));
  await pressButton('Open Write the report');
});

describe('with a screen reader', () => {
  test("exposes a step's checked state", () => {
    expect(screen.getByRole('checkbox', { name: 'Plan' })).toBeChecked();
  });

  test('offers move up, move down, edit and delete', () => {
    const { accessibilityActions } = screen.getByRole('checkbox', { name: 'Draft' }).props;

    expect(accessibilityActions.map((action) => action.label)).toEqual([
      'Move up',
      'Move down',
      'Edit',
      'Delete',
    ]);
  });

  test.each([
    ['moveUp', 'Draft', ['Draft', 'Plan', 'Send']],
    ['moveDown', 'Draft', ['Plan', 'Send', 'Draft']],
    ['moveUp', 'Plan', ['Plan', 'Draft', 'Send']],
    ['delete', 'Draft', ['Plan', 'Send']],
  ])('%s on "%s" results in %j', async (actionName, stepTitle, expectedTitles) => {
    await selectAccessibilityAction(stepTitle, actionName);

    expect(listTitles()).toEqual(expectedTitles);
  });
});

describe('editing a step', () => {
  beforeEach(() => pressButton('Edit Draft, 10 min'));

  test('saves the title and minutes', async () => {
    await typeText('Step title', 'Draft the intro');
    await pressButton('Increase minutes');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Edit Draft the intro, 15 min' })).toBeOnTheScreen();
  });

  test('moves the step without a gesture', async () => {
    await pressButton('Decrease position');
    await pressButton('Save');

    expect(listTitles()).toEqual(['Draft', 'Plan', 'Send']);
  });

  test('rejects a title of 61 graphemes', async () => {
    await typeText('Step title', 'a'.repeat(61));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Steps can be up to 60 characters.');
  });

  test('keeps the order when another step is restored while the editor is open', async () => {
    await pressButton('Delete step');
    await pressButton('Edit Send, 10 min');

    await pressButton('Undo');
    await pressButton('Save');

    expect(listTitles()).toEqual(['Plan', 'Draft', 'Send']);
  });

  test('restores a deleted step on undo', async () => {
    await pressButton('Delete step');
    await pressButton('Undo');

    expect(listTitles()).toEqual(['Plan', 'Draft', 'Send']);
  });
});

describe('adding a step', () => {
  beforeEach(() => pressButton('Add step'));

  test('stores a suggestion with source "manual"', async () => {
    await pressButton('Open it and look');
    await pressButton('Add step');

    expect(listSteps(db, taskId).at(-1)).toMatchObject({
      title: 'Open it and look',
      source: 'manual',
    });
  });

  test('stores one step on a double tap', async () => {
    await typeText('Step title', 'File');

    await doubleTapButton('Add step');

    expect(listTitles()).toEqual(['Plan', 'Draft', 'Send', 'File']);
  });

  test('keeps the title and shows a message in the sheet when the write fails', async () => {
    await typeText('Step title', 'File');
    failStatements(executor, /^insert/);

    await pressButton('Add step');

    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step title')).toHaveDisplayValue('File');
  });
});

test('returns to Home after the task is deleted', async () => {
  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete it');

  expect(screen.getByLabelText('Write one thing')).toBeOnTheScreen();
});
