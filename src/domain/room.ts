import type { Category, RoomItem } from './roomCatalog';

/** The location of an item. `placedSlot` is null while the item is not in the room. */
export interface Placement {
  itemId: string;
  category: Category;
  placedSlot: number | null;
}

export type ItemStatus = 'free' | 'priced' | 'owned' | 'placed';

export const SLOT_COUNTS: Record<Category, number> = {
  curtain: 1,
  rug: 1,
  furniture: 4,
  poster: 4,
};

export function findPlacement(placements: readonly Placement[], itemId: string): Placement | null {
  return placements.find((placement) => placement.itemId === itemId) ?? null;
}

export function getItemStatus(ownedItems: readonly Placement[], item: RoomItem): ItemStatus {
  const placement = findPlacement(ownedItems, item.id);
  if (placement) return placement.placedSlot === null ? 'owned' : 'placed';
  return item.price === 0 ? 'free' : 'priced';
}

export function findSlotOccupant(
  placements: readonly Placement[],
  category: Category,
  slotIndex: number,
): Placement | null {
  const occupant = placements.find(
    (placement) => placement.category === category && placement.placedSlot === slotIndex,
  );
  return occupant ?? null;
}

/**
 * Returns the slot for a new item: the category's only slot, or else its first free one. Returns
 * null when the user has to choose.
 */
export function findDefaultSlot(
  placements: readonly Placement[],
  category: Category,
): number | null {
  if (SLOT_COUNTS[category] === 1) return 0;
  for (let slotIndex = 0; slotIndex < SLOT_COUNTS[category]; slotIndex++) {
    if (!findSlotOccupant(placements, category, slotIndex)) return slotIndex;
  }
  return null;
}

/** Counts the coins left to earn for `price`. A free item has none, even if `ledgerSum` < 0. */
export function calculateShortfall(price: number, ledgerSum: number): number {
  return price === 0 ? 0 : Math.max(0, price - ledgerSum);
}
