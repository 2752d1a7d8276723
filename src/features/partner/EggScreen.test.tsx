import { doubleTapButton, pressButton, pressTab, typeText } from '@dev/testing/actions';
import { failStatements } from '@dev/testing/failStatements';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { findPartner } from '@/repositories/partner';

let db, executor;

async function saveName(name) {
  await typeText('Name', name);
  await pressButton('That’s the one');
}

beforeEach(async () => {
  ({ db, executor } = await renderApp());
  await pressTab(/^Raise/);
  await pressButton('Receive the egg');
});

test.each([
  ['a name of 13 characters', 'Sir Waddlesby', 'Names can be up to 12 characters.'],
  ['a blank name', '  ', 'Give them a name first.'],
])('rejects %s', async (_title, name, expectedMessage) => {
  await saveName(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(findPartner(db)).toBeNull();
});

test('creates the partner at stage egg for a name of 5 characters', async () => {
  await saveName('Mochi');

  expect(screen.getByRole('heading', { name: 'Mochi' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Egg, current stage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Room: empty')).toBeOnTheScreen();
});

test.each([
  ['Korean syllables', '가나다라마바사아자차카타'],
  ['family emoji', '👨‍👩‍👧‍👦'.repeat(12)],
])('stores a name of 12 %s intact', async (_title, name) => {
  await saveName(name);

  expect(findPartner(db).name).toBe(name);
});

test('creates the partner without an error on a double tap', async () => {
  await typeText('Name', 'Mochi');

  await doubleTapButton('That’s the one');

  expect(findPartner(db).name).toBe('Mochi');
  expect(screen.queryByText('That didn’t save. Please try again.')).toBeNull();
});

test('keeps the name and shows a message when the write fails', async () => {
  failStatements(executor, /^insert/);

  await saveName('Mochi');

  expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochi');
});
