import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getItemStatus, type Placement } from '@/domain/room';
import { type Category, ROOM_ITEMS, type RoomItem } from '@/domain/roomCatalog';
import { sizes } from '@/shared/theme/layout';

import { ItemTile } from './ItemTile';

/** A shorter screen has space for one row below the room. */
const MIN_GRID_SCREEN_HEIGHT = 700;
const MIN_TILE_WIDTH = 140;
/** The four curtains or rugs fit without scrolling. */
const TILE_HEIGHTS: Record<Category, number> = {
  curtain: 114,
  rug: 114,
  furniture: 136,
  poster: 136,
};

interface ItemGridProps {
  category: Category;
  ownedItems: readonly Placement[];
  selectedItem: RoomItem | undefined;
  onSelect: (item: RoomItem) => void;
}

/** The items of `category`: wrapped into rows, or on a short screen one row that scrolls. */
export function ItemGrid({ category, ownedItems, selectedItem, onSelect }: ItemGridProps) {
  const { fontScale } = useWindowDimensions();
  const isSingleRow = useSafeAreaFrame().height < MIN_GRID_SCREEN_HEIGHT;
  const tileStyle = isSingleRow
    ? styles.rowTile
    : [
        styles.gridTile,
        { flexBasis: MIN_TILE_WIDTH * fontScale, minHeight: TILE_HEIGHTS[category] },
      ];

  const tiles = ROOM_ITEMS.filter((item) => item.category === category).map((item) => (
    <ItemTile
      key={item.id}
      item={item}
      status={getItemStatus(ownedItems, item)}
      isSelected={item.id === selectedItem?.id}
      onPress={() => onSelect(item)}
      style={tileStyle}
    />
  ));

  return isSingleRow ? (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {tiles}
    </ScrollView>
  ) : (
    <View style={[styles.row, styles.grid]}>{tiles}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: sizes.gutter },
  rowTile: { minWidth: 150, minHeight: 90 },
  grid: { flexWrap: 'wrap' },
  gridTile: { flexGrow: 1, flexShrink: 1 },
});
