import { getRoomItem, ROOM_ITEMS } from './roomCatalog';

test.each([
  ['curtain', [0, 25, 50, 100]],
  ['rug', [0, 20, 45, 90]],
  ['furniture', [0, 15, 30, 45, 60, 80, 110, 150]],
  ['poster', [0, 10, 20, 35, 55, 80]],
])('category %s has the prices %j', (category, expectedPrices) => {
  const items = ROOM_ITEMS.filter((item) => item.category === category);

  expect(items.map((item) => item.price)).toEqual(expectedPrices);
});

test('getRoomItem throws for an unknown itemId', () => {
  expect(() => getRoomItem('rug-flying')).toThrow(
    'no catalog item exists with itemId "rug-flying"',
  );
});
