import { View } from 'react-native';

import { findSlotOccupant, type Placement } from '@/domain/room';
import { getRoomItem } from '@/domain/roomCatalog';
import { radii, sizes } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { formatItemName } from './formatItemName';
import { buildRectangleStyle, SLOTS } from './roomLayout';
import { SlotMarker } from './SlotMarker';
import type { ItemSelection } from './useRoomEditor';

/** Over the window, which no poster or furniture slot overlaps. */
const HINT_RECTANGLE = { x: 124, y: 96, width: 142, height: 96 };

interface SlotPickerProps {
  selection: ItemSelection;
  ownedItems: readonly Placement[];
  onSelect: (slotIndex: number) => void;
}

/** Overlays the room with a control on each slot of the selected item's category. */
export function SlotPicker({ selection, ownedItems, onSelect }: SlotPickerProps) {
  const styles = useStyles();
  const { category } = selection.item;

  return (
    <>
      <View style={[buildRectangleStyle(HINT_RECTANGLE), styles.hintArea]}>
        <View style={styles.hint}>
          <Text variant="captionMedium" color="inverseText" isCentered maxFontSizeMultiplier={1.4}>
            Pick a spot
          </Text>
        </View>
      </View>
      {SLOTS[category].map((slot, slotIndex) => {
        const occupant = findSlotOccupant(ownedItems, category, slotIndex);
        const occupantName = occupant ? formatItemName(getRoomItem(occupant.itemId)) : 'empty';
        const isCurrent = slotIndex === selection.slotIndex;
        return (
          <Touchable
            key={slot.label}
            role="radio"
            aria-label={`${slot.label}, ${occupantName}`}
            aria-checked={isCurrent}
            onPress={() => onSelect(slotIndex)}
            style={[
              buildRectangleStyle(slot),
              styles.slot,
              category === 'furniture' && styles.furnitureSlot,
            ]}
          >
            <SlotMarker isCurrent={isCurrent} isOccupied={occupant !== null} />
          </Touchable>
        );
      })}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  hintArea: { alignItems: 'center', justifyContent: 'center' },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  slot: { minWidth: sizes.touchTarget },
  // The front and back slots overlap, and the front ones touch the screen's edges.
  furnitureSlot: { paddingHorizontal: 8, paddingTop: 16, paddingBottom: 7 },
}));
