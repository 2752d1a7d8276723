import type { Database } from '@/db/database';
import { getStage, type Stage } from '@/domain/partner';
import { findDefaultSlot } from '@/domain/room';
import { getRoomItem, type ItemId } from '@/domain/roomCatalog';
import { insertOwnedItem, listOwnedItems } from '@/repositories/ownedItems';
import { setCelebratedStage } from '@/repositories/partner';
import { appendCoinEvent } from '@/services/ledger';
import { receiveEgg } from '@/services/partner';
import { placeItem } from '@/services/room';

export interface SamplePartner {
  name?: string;
  growthPoints?: number;
  /** Defaults to the stage for `growthPoints`, so that no celebration is pending. */
  celebratedStage?: Stage;
  /** Added to the balance. */
  coins?: number;
  /** Owned at no cost. Each takes its default slot in turn, or is put away if there is none. */
  itemIds?: readonly ItemId[];
}

/** Creates the partner and its room. One ledger event stands for all of its past awards. */
export function seedPartner(
  db: Database,
  samplePartner: SamplePartner = {},
  now = new Date(),
): void {
  const {
    name = 'Mochi',
    growthPoints = 0,
    celebratedStage = getStage({ growthPoints, celebratedStage: 'egg' }),
    coins = 0,
    itemIds = [],
  } = samplePartner;
  receiveEgg(db, name, now);
  appendCoinEvent(db, {
    amount: coins,
    growth: growthPoints,
    reason: 'task',
    refId: 0,
    createdAt: now,
  });
  setCelebratedStage(db, celebratedStage);

  for (const itemId of itemIds) {
    const { category } = getRoomItem(itemId);
    const slotIndex = findDefaultSlot(listOwnedItems(db), category);
    insertOwnedItem(db, { itemId, category });
    if (slotIndex !== null) placeItem(db, { itemId, slotIndex });
  }
}
