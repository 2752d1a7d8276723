import dayArt from '@assets/art/room/room-day.svg';
import nightArt from '@assets/art/room/room-night.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { findSlotOccupant, type Placement } from '@/domain/room';
import { getRoomItem } from '@/domain/roomCatalog';
import { durationsMs } from '@/shared/theme/motion';
import { Artwork } from '@/shared/ui/Artwork';

import { formatItemName } from './formatItemName';
import { ITEM_ART } from './itemArt';
import { buildRectangleStyle, DRAWING_ORDER, SLOTS } from './roomLayout';

interface RoomArtworkProps {
  /** Where two share a slot, the earlier one is drawn. */
  placements: readonly Placement[];
  isNight: boolean;
}

/** The room and its placed items as one image. An item that is added drops into its slot. */
export function RoomArtwork({ placements, isNight }: RoomArtworkProps) {
  const [initialPlacements] = useState(placements);
  const hasChanged = placements !== initialPlacements;
  const layers = DRAWING_ORDER.flatMap((category) =>
    SLOTS[category].flatMap((slot, slotIndex) => {
      const occupant = findSlotOccupant(placements, category, slotIndex);
      return occupant ? [{ slot, item: getRoomItem(occupant.itemId) }] : [];
    }),
  );
  const itemNames = layers.map(({ item }) => formatItemName(item)).join(', ');

  return (
    <View accessible role="img" aria-label={`Room: ${itemNames || 'empty'}`} style={styles.fill}>
      <Artwork source={isNight ? nightArt : dayArt} contentFit="cover" style={styles.fill} />
      {layers.map(({ slot, item }) => (
        <Animated.View
          key={`${slot.label}/${item.id}`}
          entering={hasChanged ? FadeInUp.duration(durationsMs.short) : undefined}
          style={buildRectangleStyle(slot)}
        >
          <Artwork source={ITEM_ART[item.id]} style={styles.fill} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
