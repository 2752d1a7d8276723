import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedTask } from '@dev/sampleData/tasks';
import { doubleTapButton, pressButton, typeText } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { getProfile } from '@/repositories/profile';

async function openTaskList(...tasks) {
  const context = await renderApp({
    seedDatabase: (db) => tasks.forEach((task) => seedTask(db, task)),
  });
  await pressButton('Pick another');
  return context;
}

const listTitles = () => screen.getAllByText(/^Task \w$/).map((text) => text.props.children);

test('lists open tasks before done tasks, each newest first', async () => {
  await openTaskList(
    { title: 'Task A', isDone: true },
    { title: 'Task B' },
    { title: 'Task C', isDone: true },
    { title: 'Task D' },
  );

  expect(listTitles()).toEqual(['Task D', 'Task B', 'Task C', 'Task A']);
});

test("shows each task's own step counts", async () => {
  await openTaskList({ title: 'Task A' }, { title: 'Task B', steps: FAKE_STEPS, doneStepCount: 3 });

  expect(screen.getByRole('button', { name: 'Task A, No steps yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Task B, 3 of 4 steps' })).toBeOnTheScreen();
});

test('adds a task to the top of the list', async () => {
  await openTaskList({ title: 'Task A' });

  await typeText('Add a task', 'Task B');
  await pressButton('Save task');

  expect(listTitles()).toEqual(['Task B', 'Task A']);
});

test('adds one task on a double tap', async () => {
  await openTaskList({ title: 'Task A' });
  await typeText('Add a task', 'Task B');

  await doubleTapButton('Save task');

  expect(listTitles()).toEqual(['Task B', 'Task A']);
});

test('keeps an unsaved title after leaving the screen', async () => {
  await openTaskList({ title: 'Task A' });
  await typeText('Add a task', 'Call the');

  await pressButton('Back');
  await pressButton('Pick another');

  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Call the');
});

test('returns to Home with the task chosen by "Do today"', async () => {
  await openTaskList({ title: 'Task A' }, { title: 'Task B' });

  await pressButton('Do today: Task A');

  expect(screen.getByRole('checkbox', { name: 'Task A' })).toBeOnTheScreen();
});

test('renames a task', async () => {
  await openTaskList({ title: 'Task A' });

  await pressButton('More for Task A');
  await pressButton('Edit title');
  await typeText('Task title', 'Task Z');
  await pressButton('Save');

  expect(listTitles()).toEqual(['Task Z']);
});

test('marks a task as done', async () => {
  await openTaskList({ title: 'Task A' });

  await pressButton('More for Task A');
  await pressButton('Mark as done');

  expect(screen.getByRole('button', { name: 'Done: Task A, Today' })).toBeOnTheScreen();
});

test('reverses the award of a reopened task', async () => {
  const { db } = await openTaskList({ title: 'Task A', isDone: true });

  await pressButton('More for Task A');
  await pressButton('Reopen');

  expect(getProfile(db).coins).toBe(0);
});

test('keeps the task when its deletion is declined', async () => {
  await openTaskList({ title: 'Task A' });

  await pressButton('More for Task A');
  await pressButton('Delete');
  await pressButton('Keep it');

  expect(listTitles()).toEqual(['Task A']);
});

test('deletes the task that the sheet shows, after a tap on another row while it opens', async () => {
  await openTaskList({ title: 'Task A' }, { title: 'Task B' });
  const otherButton = screen.getByRole('button', { name: 'More for Task B' });
  await pressButton('More for Task A');
  await fireEvent.press(otherButton);

  await pressButton('Delete');
  await pressButton('Delete it');

  expect(listTitles()).toEqual(['Task B']);
});

test('shows the empty state after the last task is deleted', async () => {
  await openTaskList({ title: 'Task A' });

  await pressButton('More for Task A');
  await pressButton('Delete');
  await pressButton('Delete it');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});
