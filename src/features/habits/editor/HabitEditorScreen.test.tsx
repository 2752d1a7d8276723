import { seedHabit } from '@dev/sampleData/habits';
import { doubleTapButton, pickTime, pressButton, pressTab, typeText } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { listHabits } from '@/repositories/habits';

let db;

describe('a new habit', () => {
  beforeEach(async () => {
    ({ db } = await renderApp());
    await pressButton('Add a small habit');
    await typeText('Habit name', 'Walk');
  });

  test('appears on Home after saving', async () => {
    await pressButton('Increase amount');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: 'Walk, 6 min' })).toBeOnTheScreen();
  });

  test('stores a target time and no amount for the time unit', async () => {
    await pressTab('Time');
    await pickTime(/^Target time/, '12:30');
    await pressButton('Save');

    expect(listHabits(db)).toMatchObject([
      { unitType: 'time', targetTime: '12:30', minAmount: null },
    ]);
  });

  test('stores a reminder time', async () => {
    await pickTime('Add reminder', '21:30');
    await pressButton('Save');

    expect(listHabits(db)).toMatchObject([{ reminderTime: '21:30' }]);
  });

  test("changes the amount by the dial's accessibility action", async () => {
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '4 minutes' });
  });

  test.each([
    [' ', 'Give it a name first.'],
    ['a'.repeat(31), 'Names can be up to 30 characters.'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await typeText('Habit name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('is created once on a double tap', async () => {
    await doubleTapButton('Save');

    expect(listHabits(db)).toHaveLength(1);
  });

  test('keeps the input when leaving is declined', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Habit name')).toHaveDisplayValue('Walk');
  });

  test('is discarded when leaving is confirmed', async () => {
    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.getByRole('button', { name: 'Add a small habit' })).toBeOnTheScreen();
  });
});

describe('an existing habit', () => {
  beforeEach(async () => {
    ({ db } = await renderApp({ seedDatabase: (db) => seedHabit(db, { minAmount: 120 }) }));
    await pressButton('See all habits');
    await pressButton(/^Stretch/);
  });

  test('closes without a question when unchanged', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'New habit' })).toBeOnTheScreen();
  });

  test('clamps 120 minutes to a count of 100', async () => {
    await pressTab('Count');
    await pressButton('Save');

    expect(screen.getByText('100 times is enough')).toBeOnTheScreen();
  });

  test('moves to the archived habits', async () => {
    await pressButton(/^Archive habit/);

    expect(screen.getByRole('button', { name: 'Restore Stretch' })).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await pressButton('Delete habit');
    await pressButton('Delete it');

    expect(listHabits(db)).toEqual([]);
  });
});
