export type Category = 'curtain' | 'rug' | 'furniture' | 'poster';

interface CatalogEntry {
  category: Category;
  name: string;
  price: number;
}

/** In display order. The keys are stored in the database, so they must not change. */
const CATALOG = {
  'curtain-linen': { category: 'curtain', name: 'Linen', price: 0 },
  'curtain-gingham': { category: 'curtain', name: 'Gingham', price: 25 },
  'curtain-roses': { category: 'curtain', name: 'Roses', price: 50 },
  'curtain-stars': { category: 'curtain', name: 'Stars', price: 100 },
  'rug-braided': { category: 'rug', name: 'Braided', price: 0 },
  'rug-daisy': { category: 'rug', name: 'Daisy', price: 20 },
  'rug-chessboard': { category: 'rug', name: 'Chessboard', price: 45 },
  'rug-pocket-watch': { category: 'rug', name: 'Pocket watch', price: 90 },
  'furniture-mushroom-stool': { category: 'furniture', name: 'Mushroom stool', price: 0 },
  'furniture-rose-tree': { category: 'furniture', name: 'Rose tree', price: 15 },
  'furniture-floor-lamp': { category: 'furniture', name: 'Floor lamp', price: 30 },
  'furniture-tea-table': { category: 'furniture', name: 'Tea table', price: 45 },
  'furniture-bookcase': { category: 'furniture', name: 'Bookcase', price: 60 },
  'furniture-looking-glass': { category: 'furniture', name: 'Looking glass', price: 80 },
  'furniture-armchair': { category: 'furniture', name: 'Armchair', price: 110 },
  'furniture-grandfather-clock': { category: 'furniture', name: 'Grandfather clock', price: 150 },
  'poster-footprints': { category: 'poster', name: 'Footprints', price: 0 },
  'poster-teacup': { category: 'poster', name: 'Teacup', price: 10 },
  'poster-golden-key': { category: 'poster', name: 'Golden key', price: 20 },
  'poster-ace-of-hearts': { category: 'poster', name: 'Ace of hearts', price: 35 },
  'poster-white-rabbit': { category: 'poster', name: 'White rabbit', price: 55 },
  'poster-cheshire-cat': { category: 'poster', name: 'Cheshire cat', price: 80 },
} satisfies Record<string, CatalogEntry>;

export type ItemId = keyof typeof CATALOG;

export interface RoomItem extends CatalogEntry {
  id: ItemId;
}

export const ROOM_ITEMS: readonly RoomItem[] = (Object.keys(CATALOG) as ItemId[]).map((id) => ({
  id,
  ...CATALOG[id],
}));

export function getRoomItem(itemId: string): RoomItem {
  const item = ROOM_ITEMS.find(({ id }) => id === itemId);
  if (!item) throw new Error(`no catalog item exists with itemId "${itemId}"`);
  return item;
}
