import { calculateShortfall, findDefaultSlot } from './room';

const buildPlacements = (category, slotIndexes) =>
  slotIndexes.map((placedSlot, index) => ({ itemId: `item-${index}`, category, placedSlot }));

test.each([
  ['poster', [], 0],
  ['poster', [0, 2, null], 1],
  ['furniture', [0, 1, 2, 3], null],
  ['rug', [0], 0],
  ['curtain', [0], 0],
])(
  'findDefaultSlot for category %s with slots %j returns %s',
  (category, slotIndexes, expected) => {
    expect(findDefaultSlot(buildPlacements(category, slotIndexes), category)).toBe(expected);
  },
);

test('findDefaultSlot ignores the slots of other categories', () => {
  expect(findDefaultSlot(buildPlacements('poster', [0]), 'furniture')).toBe(0);
});

test.each([
  [20, 12, 8],
  [20, 20, 0],
  [20, 50, 0],
  [20, -5, 25],
  [0, -5, 0],
])('calculateShortfall for price %i and ledgerSum %i returns %i', (price, ledgerSum, expected) => {
  expect(calculateShortfall(price, ledgerSum)).toBe(expected);
});
