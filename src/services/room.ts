import type { Database } from '@/db/database';
import { calculateShortfall, findPlacement, findSlotOccupant, SLOT_COUNTS } from '@/domain/room';
import { getRoomItem, type ItemId } from '@/domain/roomCatalog';
import { insertOwnedItem, listOwnedItems, setPlacedSlot } from '@/repositories/ownedItems';
import { getProfile } from '@/repositories/profile';

import { appendCoinEvent } from './ledger';

interface PlacementInput {
  itemId: ItemId;
  slotIndex: number;
}

/** Pays for the item and places it. Does nothing if the item is owned. */
export function purchaseItem(db: Database, input: PlacementInput, now: Date): void {
  const { id: itemId, category, price } = getRoomItem(input.itemId);
  db.transaction((tx) => {
    if (findPlacement(listOwnedItems(tx), itemId)) return;
    const { ledgerSum } = getProfile(tx);
    if (calculateShortfall(price, ledgerSum) > 0) {
      throw new RangeError(`price ${price} of itemId "${itemId}" exceeds ledgerSum ${ledgerSum}`);
    }

    const refId = insertOwnedItem(tx, { itemId, category }).id;
    appendCoinEvent(tx, { amount: -price, growth: 0, reason: 'purchase', refId, createdAt: now });
    placeItem(tx, input);
  });
}

/**
 * Puts an owned item into a slot. The slot's occupant takes the item's previous slot, or is put
 * away if the item had none.
 */
export function placeItem(db: Database, { itemId, slotIndex }: PlacementInput): void {
  const { category } = getRoomItem(itemId);
  if (!Number.isInteger(slotIndex) || slotIndex < 0 || slotIndex >= SLOT_COUNTS[category]) {
    throw new RangeError(`slotIndex ${slotIndex} is out of range for category "${category}"`);
  }
  db.transaction((tx) => {
    const ownedItems = listOwnedItems(tx);
    const previousPlacement = findPlacement(ownedItems, itemId);
    if (!previousPlacement) throw new Error(`no owned item exists with itemId "${itemId}"`);
    const occupant = findSlotOccupant(ownedItems, category, slotIndex);

    // The unique index is checked after each statement, so the occupant's slot is cleared first.
    if (occupant) setPlacedSlot(tx, occupant.itemId, null);
    setPlacedSlot(tx, itemId, slotIndex);
    if (occupant) setPlacedSlot(tx, occupant.itemId, previousPlacement.placedSlot);
  });
}
