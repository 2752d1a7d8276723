import { FakeNotifier } from '@dev/fakes/FakeNotifier';
import { seedHabit } from '@dev/sampleData/habits';
import { pressButton, typeText } from '@dev/testing/actions';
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
