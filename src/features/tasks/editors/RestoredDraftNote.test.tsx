import { seedTask } from '@dev/sampleData/tasks';
import { pressButton, typeText } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

describe.each([
  ['Step title', 'Plan', [/^Edit Pl/]],
  ['Task title', 'Write the report', ['More', 'Edit title']],
])('the "%s" field', (label, storedText, buttonNames) => {
  async function openEditor() {
    for (const name of buttonNames) await pressButton(name);
  }

  beforeEach(async () => {
    await renderApp({
      seedDatabase: (db) => seedTask(db, { steps: [{ title: 'Plan', minutes: 10 }] }),
    });
    await pressButton('Open Write the report');
    await openEditor();
    await typeText(label, 'Pl ');
  });

  test('restores an edit that was not saved', async () => {
    await pressButton('Close');

    await openEditor();

    expect(screen.getByLabelText(label)).toHaveProp('value', 'Pl ');
  });

  test('reverts a restored edit on request', async () => {
    await pressButton('Close');
    await openEditor();

    await pressButton('Undo edit');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(storedText);
  });

  test('shows no note after the edit is saved', async () => {
    await pressButton('Save');

    await openEditor();

    expect(screen.queryByText('This edit isn’t saved yet.')).not.toBeOnTheScreen();
  });
});
