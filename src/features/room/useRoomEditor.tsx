import { useState } from 'react';

import {
  calculateShortfall,
  findDefaultSlot,
  findPlacement,
  getItemStatus,
  type ItemStatus,
} from '@/domain/room';
import type { RoomItem } from '@/domain/roomCatalog';
import { CoinIcon } from '@/features/coins/CoinIcon';
import { useCoinBalance } from '@/features/coins/queries';
import { playLightHaptic, playSelectionHaptic } from '@/shared/haptics';
import { useShowToast } from '@/shared/toast/ToastProvider';

import { useOwnedItems, usePlaceItem, usePurchaseItem, useUnplaceItem } from './queries';

/** An item that awaits a decision: its slot, its purchase or its removal. */
export interface ItemSelection {
  item: RoomItem;
  status: ItemStatus;
  /** Null until the user picks one of the occupied slots. */
  slotIndex: number | null;
}

/** Holds the room editor's selection, and turns each tap into a selection or a write. */
export function useRoomEditor() {
  const ownedItems = useOwnedItems();
  const { ledgerSum } = useCoinBalance();
  const showToast = useShowToast();
  const purchaseItem = usePurchaseItem();
  const placeItem = usePlaceItem();
  const unplaceItem = useUnplaceItem();
  const [selection, setSelection] = useState<ItemSelection | null>(null);
  const clearSelection = () => setSelection(null);

  const savePlacement = (item: RoomItem, slotIndex: number) => {
    const writePlacement = findPlacement(ownedItems, item.id) ? placeItem : purchaseItem;
    if (!writePlacement({ itemId: item.id, slotIndex })) return;
    playLightHaptic();
    clearSelection();
  };

  const selectItem = (item: RoomItem) => {
    clearSelection();
    showToast(null);
    if (item.id === selection?.item.id) return;

    const status = getItemStatus(ownedItems, item);
    const shortfall = status === 'priced' ? calculateShortfall(item.price, ledgerSum) : 0;
    const slotIndex =
      findPlacement(ownedItems, item.id)?.placedSlot ?? findDefaultSlot(ownedItems, item.category);

    if (shortfall > 0) {
      showToast({
        message: 'Not enough coins yet',
        icon: <CoinIcon />,
        detail: `${shortfall} to go`,
      });
    } else if ((status === 'free' || status === 'owned') && slotIndex !== null) {
      savePlacement(item, slotIndex);
    } else {
      playSelectionHaptic();
      setSelection({ item, status, slotIndex });
    }
  };

  const selectSlot = (slotIndex: number) => {
    if (!selection) return;
    if (selection.status === 'priced') setSelection({ ...selection, slotIndex });
    else savePlacement(selection.item, slotIndex);
  };

  const removePlacement = (item: RoomItem) => {
    if (unplaceItem(item.id)) clearSelection();
  };

  return {
    ownedItems,
    selection,
    selectItem,
    selectSlot,
    clearSelection,
    savePlacement,
    removePlacement,
  };
}
