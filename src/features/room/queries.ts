import type { ItemId } from '@/domain/roomCatalog';
import { listOwnedItems, setPlacedSlot } from '@/repositories/ownedItems';
import { placeItem, purchaseItem } from '@/services/room';
import { useDatabaseMutation } from '@/shared/data/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/data/useDatabaseQuery';

export function useOwnedItems() {
  return useDatabaseQuery(['room'], listOwnedItems);
}

export function usePurchaseItem() {
  return useDatabaseMutation(purchaseItem, { invalidates: ['room', 'coins'] });
}

export function usePlaceItem() {
  return useDatabaseMutation(placeItem, { invalidates: ['room'] });
}

export function useUnplaceItem() {
  return useDatabaseMutation((db, itemId: ItemId) => setPlacedSlot(db, itemId, null), {
    invalidates: ['room'],
  });
}
