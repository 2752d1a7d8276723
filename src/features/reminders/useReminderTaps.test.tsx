import { FakeNotifier } from '@dev/fakes/FakeNotifier';
import { seedHabit } from '@dev/sampleData/habits';
import { pressButton, pressTab, typeText } from '@dev/testing/actions';
import { resumeApp } from '@dev/testing/device';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

test("a tap on yesterday's habit reminder opens Home and logs nothing", async () => {
  const { notifier } = await renderApp({ seedDatabase: seedHabit });
  await pressButton('See all habits');

  await act(() => notifier.simulateTap('habit-1-2027-01-07'));

  expect(screen.getByRole('checkbox', { name: /^Stretch/ })).not.toBeChecked();
  expect(screen.getByLabelText('0 coins')).toBeOnTheScreen();
});

test('a launch from the evening prompt opens the reflection', async () => {
  const notifier = new FakeNotifier();
  notifier.simulateTap('evening');

  await renderApp({ adapters: { notifier } });

  expect(screen.getByRole('heading', { name: 'How was today?' })).toBeOnTheScreen();
});

test('a tap on the evening prompt asks before it discards an unsaved habit', async () => {
  const { notifier } = await renderApp();
  await pressButton('Add a small habit');
  await typeText('Habit name', 'Walk');

  await act(() => notifier.simulateTap('evening'));
  await pressButton('Discard changes');

  expect(screen.getByRole('heading', { name: 'How was today?' })).toBeOnTheScreen();
});

test("a tap on the evening prompt keeps the note in today's open reflection", async () => {
  const { notifier } = await renderApp();
  await pressButton('Reflect on today');
  await typeText('Note', 'Walked by the river');

  await act(() => notifier.simulateTap('evening'));

  expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Walked by the river');
});

test("a tap on the evening prompt replaces an earlier date's open reflection", async () => {
  const { notifier } = await renderApp();
  await pressButton('Reflect on today');
  await resumeApp('2027-01-09T22:00');

  await act(() => notifier.simulateTap('evening'));

  expect(screen.getByRole('heading', { name: 'How was today?' })).toBeOnTheScreen();
});

describe('a tap on a reminder while the partner is being named', () => {
  beforeEach(async () => {
    const { notifier } = await renderApp();
    await pressTab('Raise');
    await pressButton(/^Receive/);
    await typeText('Name', 'Mochi');
    await act(() => notifier.simulateTap('morning'));
  });

  test('opens Home', () => {
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });

  test('keeps the name', async () => {
    await pressTab('Raise');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochi');
  });
});
