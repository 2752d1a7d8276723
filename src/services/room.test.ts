import { seedPartner } from '@dev/sampleData/partner';
import { seedTask } from '@dev/sampleData/tasks';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { coinEvents, ownedItems, partner, profile } from '@/db/schema';
import { listOwnedItems } from '@/repositories/ownedItems';
import { findPartner } from '@/repositories/partner';
import { getProfile } from '@/repositories/profile';

import { placeItem, purchaseItem } from './room';
import { completeTask, reopenTask } from './tasks';

const now = new Date('2027-01-08T09:00');
let db, executor;

const purchaseIntoFirstSlot = (itemId) => purchaseItem(db, { itemId, slotIndex: 0 }, now);
const getSlotsByItemId = () =>
  Object.fromEntries(listOwnedItems(db).map((item) => [item.itemId, item.placedSlot]));
const readTables = () =>
  [coinEvents, ownedItems, partner, profile].map((table) => db.select().from(table).all());

beforeEach(async () => {
  ({ db, executor } = await createTestDatabase());
});

describe('purchaseItem', () => {
  beforeEach(() => seedPartner(db, { growthPoints: 7, coins: 45, itemIds: ['rug-braided'] }, now));

  test('accepts a price equal to the balance', () => {
    purchaseIntoFirstSlot('rug-chessboard');

    expect(getProfile(db).coins).toBe(0);
  });

  test('puts away the occupant of the slot', () => {
    purchaseIntoFirstSlot('rug-daisy');

    expect(getSlotsByItemId()).toEqual({ 'rug-braided': null, 'rug-daisy': 0 });
  });

  test('leaves the growth points unchanged', () => {
    purchaseIntoFirstSlot('rug-daisy');

    expect(findPartner(db).growthPoints).toBe(7);
  });

  test('refuses a price above the balance', () => {
    expect(() => purchaseIntoFirstSlot('curtain-roses')).toThrow(
      'price 50 of itemId "curtain-roses" exceeds ledgerSum 45',
    );
    expect(getSlotsByItemId()).toEqual({ 'rug-braided': 0 });
  });

  test('charges once for two calls', () => {
    purchaseIntoFirstSlot('rug-daisy');
    purchaseIntoFirstSlot('rug-daisy');

    expect(getProfile(db).coins).toBe(25);
  });

  test.each([/^insert into "coin_events"/, /^update "profile"/, /^update "owned_items"/])(
    'changes nothing when the statement %s fails',
    (failurePattern) => {
      const previousTables = readTables();
      executor.failurePattern = failurePattern;

      expect(() => purchaseIntoFirstSlot('rug-daisy')).toThrow();
      expect(readTables()).toEqual(previousTables);
    },
  );
});

describe('after earning 10, spending 10 and undoing a task', () => {
  let taskId;

  beforeEach(() => {
    seedTask(db, { isDone: true }, now);
    taskId = seedTask(db, { isDone: true }, now);
    purchaseIntoFirstSlot('poster-teacup');
    reopenTask(db, taskId, now);
  });

  test('the balance is 0', () => {
    expect(getProfile(db)).toMatchObject({ coins: 0, ledgerSum: -5 });
  });

  test('completing the task again leaves the balance at 0', () => {
    completeTask(db, taskId, now);

    expect(getProfile(db)).toMatchObject({ coins: 0, ledgerSum: 0 });
  });

  test('a free item can be taken', () => {
    purchaseIntoFirstSlot('rug-braided');

    expect(getSlotsByItemId()).toEqual({ 'poster-teacup': 0, 'rug-braided': 0 });
  });
});

describe('placeItem', () => {
  beforeEach(() => seedPartner(db, { itemIds: ['poster-teacup', 'poster-footprints'] }, now));

  test.each([
    ['moves the item to a free slot', 3, { 'poster-teacup': 3, 'poster-footprints': 1 }],
    ['swaps two placed items', 1, { 'poster-teacup': 1, 'poster-footprints': 0 }],
    ['keeps the item in its own slot', 0, { 'poster-teacup': 0, 'poster-footprints': 1 }],
  ])('%s', (_title, slotIndex, expectedSlots) => {
    placeItem(db, { itemId: 'poster-teacup', slotIndex });

    expect(getSlotsByItemId()).toEqual(expectedSlots);
  });

  test.each([-1, 0.5, 4])('rejects slotIndex %d', (slotIndex) => {
    expect(() => placeItem(db, { itemId: 'poster-teacup', slotIndex })).toThrow(
      `slotIndex ${slotIndex} is out of range for category "poster"`,
    );
  });

  test('rejects an item that is not owned', () => {
    expect(() => placeItem(db, { itemId: 'rug-daisy', slotIndex: 0 })).toThrow(
      'no owned item exists with itemId "rug-daisy"',
    );
  });
});
