import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ItemStatus } from '@/domain/room';
import type { RoomItem } from '@/domain/roomCatalog';
import { CoinIcon } from '@/features/coins/CoinIcon';
import { formatCount } from '@/shared/format/counts';
import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Artwork } from '@/shared/ui/Artwork';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { ITEM_ART } from './itemArt';

const STATUS_LABELS = { free: 'Free', owned: 'Owned', placed: 'Placed' } as const;
const STATUS_COLORS = {
  free: 'accent',
  priced: 'text',
  owned: 'textSecondary',
  placed: 'primary',
} as const;

interface ItemTileProps {
  item: RoomItem;
  status: ItemStatus;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function ItemTile({ item, status, isSelected, onPress, style }: ItemTileProps) {
  const styles = useStyles();
  const isPriced = status === 'priced';
  const statusLabel = isPriced ? formatCount(item.price, 'coin') : STATUS_LABELS[status];

  return (
    <Touchable
      aria-label={`${item.name}, ${statusLabel}${isSelected ? ', selected' : ''}`}
      onPress={() => onPress()}
      style={[styles.tile, status === 'placed' && styles.placedTile, style]}
    >
      <Artwork source={ITEM_ART[item.id]} style={styles.art} />
      <View style={styles.caption}>
        <Text variant="captionMedium" style={styles.name}>
          {item.name}
        </Text>
        {isPriced && <CoinIcon size={16} />}
        <Text variant="captionMedium" color={STATUS_COLORS[status]}>
          {isPriced ? item.price : statusLabel}
        </Text>
      </View>
      {isSelected && <View style={styles.selectionRing} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    gap: 4,
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  placedTile: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  selectionRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.card,
  },
  art: { flexGrow: 1, minHeight: 44 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexGrow: 1, flexShrink: 1, marginEnd: 4 },
}));
