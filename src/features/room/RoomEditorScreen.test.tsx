import { doubleTapButton, pressButton, pressTab } from '@dev/testing/actions';
import { failStatements } from '@dev/testing/failStatements';
import { renderWithPartner } from '@dev/testing/renderWithPartner';
import { fireEvent, screen } from '@testing-library/react-native';

import { listOwnedItems } from '@/repositories/ownedItems';
import { getProfile } from '@/repositories/profile';

const FOUR_FURNITURE_IDS = [
  'furniture-rose-tree',
  'furniture-floor-lamp',
  'furniture-tea-table',
  'furniture-bookcase',
];

const getButton = (name) => screen.getByRole('button', { name });
const getRoom = () => screen.getByRole('img', { name: /^Room:/ });
const pressSlot = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function renderEditor(categoryLabel, samplePartner) {
  const app = await renderWithPartner(samplePartner);
  await pressTab(/^Raise/);
  await pressButton('Decorate the room');
  await pressTab(categoryLabel);
  return app;
}

describe.each([
  [0, '20 to go'],
  [-5, '25 to go'],
])('with a ledger sum of %i', (coins, expectedShortfall) => {
  beforeEach(() => renderEditor('Rug', { coins }));

  test('takes and places the free rug in one tap', async () => {
    await pressButton('Braided, Free');

    expect(getButton('Braided, Placed')).toBeOnTheScreen();
    expect(getRoom()).toHaveAccessibleName('Room: Braided rug');
  });

  test('refuses a priced rug and shows the shortfall', async () => {
    await pressButton('Daisy, 20 coins');

    expect(screen.getByText('Not enough coins yet')).toBeOnTheScreen();
    expect(screen.getByText(expectedShortfall)).toBeOnTheScreen();
    expect(getRoom()).toHaveAccessibleName('Room: empty');
  });
});

describe('an affordable rug', () => {
  let db, executor;

  beforeEach(async () => {
    ({ db, executor } = await renderEditor('Rug', { coins: 50, itemIds: ['rug-braided'] }));
    await pressButton('Daisy, 20 coins');
  });

  test('is previewed at no cost', () => {
    expect(getRoom()).toHaveAccessibleName('Room: Daisy rug');
    expect(getProfile(db).coins).toBe(50);
  });

  test('leaves the room on cancel', async () => {
    await pressButton('Cancel');

    expect(getRoom()).toHaveAccessibleName('Room: Braided rug');
  });

  test('leaves the room when the category changes', async () => {
    await pressTab('Poster');

    expect(getRoom()).toHaveAccessibleName('Room: Braided rug');
  });

  test('replaces the current rug on confirmation, which stays owned', async () => {
    await pressButton('Buy for 20 coins');

    expect(getButton('Daisy, Placed')).toBeOnTheScreen();
    expect(getButton('Braided, Owned')).toBeOnTheScreen();
  });

  test('is paid once on a double tap', async () => {
    await doubleTapButton('Buy for 20 coins');

    expect(screen.getByLabelText('30 coins')).toBeOnTheScreen();
  });

  test('stays previewed and unpaid when the purchase fails partway', async () => {
    failStatements(executor, /^update "owned_items"/);

    await pressButton('Buy for 20 coins');

    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    expect(getButton('Buy for 20 coins')).toBeOnTheScreen();
    expect(getProfile(db).coins).toBe(50);
    expect(listOwnedItems(db)).toMatchObject([{ itemId: 'rug-braided', placedSlot: 0 }]);
  });
});

describe('with free slots', () => {
  let db;

  beforeEach(async () => {
    ({ db } = await renderEditor('Poster', { coins: 20, itemIds: ['poster-teacup'] }));
  });

  const listSlotIndexes = () => listOwnedItems(db).map((item) => item.placedSlot);

  test('puts a new item into the first free slot', async () => {
    await pressButton('Footprints, Free');

    expect(listSlotIndexes()).toEqual([0, 1]);
  });

  test('buys an item into the slot picked during its preview', async () => {
    await pressButton('Golden key, 20 coins');

    await pressSlot('Far right, empty');
    await pressButton('Buy for 20 coins');

    expect(listSlotIndexes()).toEqual([0, 3]);
  });

  test('moves a placed item', async () => {
    await pressButton('Teacup, Placed');

    await pressSlot('Right of the window, empty');

    expect(listSlotIndexes()).toEqual([2]);
  });

  test('keeps an item owned after it is put away', async () => {
    await pressButton('Teacup, Placed');

    await pressButton('Put away');

    expect(getRoom()).toHaveAccessibleName('Room: empty');
    expect(getButton('Teacup, Owned')).toBeOnTheScreen();
  });

  test('places an owned item again in one tap, at no cost', async () => {
    await pressButton('Teacup, Placed');
    await pressButton('Put away');

    await pressButton('Teacup, Owned');

    expect(getRoom()).toHaveAccessibleName('Room: Teacup poster');
    expect(getProfile(db).coins).toBe(20);
  });
});

describe('with four slots full', () => {
  beforeEach(() => renderEditor('Furniture', { coins: 110, itemIds: FOUR_FURNITURE_IDS }));

  test('disables the purchase until a slot is picked', async () => {
    await pressButton('Armchair, 110 coins');

    expect(getButton('Pick a spot first')).toBeDisabled();
  });

  test('puts away the occupant of the slot picked for a purchase', async () => {
    await pressButton('Armchair, 110 coins');

    await pressSlot('Back right, Floor lamp');
    await pressButton('Buy for 110 coins');

    expect(getRoom()).toHaveAccessibleName('Room: Rose tree, Armchair, Tea table, Bookcase');
    expect(getButton('Floor lamp, Owned')).toBeOnTheScreen();
  });

  test('takes a free item as soon as its slot is picked', async () => {
    await pressButton('Mushroom stool, Free');

    await pressSlot('Front right, Bookcase');

    expect(getButton('Mushroom stool, Placed')).toBeOnTheScreen();
  });

  test('swaps a moved item with the occupant', async () => {
    await pressButton('Rose tree, Placed');

    await pressSlot('Front right, Bookcase');

    expect(getRoom()).toHaveAccessibleName('Room: Bookcase, Floor lamp, Tea table, Rose tree');
  });
});
