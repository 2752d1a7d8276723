import { StyleSheet, View } from 'react-native';

import { SLOT_COUNTS } from '@/domain/room';
import type { RoomItem } from '@/domain/roomCatalog';
import { formatCount } from '@/shared/format/counts';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { radii, sizes } from '@/shared/theme/layout';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';

import { formatItemName } from './formatItemName';
import type { ItemSelection } from './useRoomEditor';

interface MainActionProps {
  selection: ItemSelection;
  onPurchase: (item: RoomItem, slotIndex: number) => void;
  onRemove: (item: RoomItem) => void;
}

export function SelectionActions({
  onCancel,
  ...props
}: MainActionProps & { onCancel: () => void }) {
  const { item } = props.selection;
  const slotHint = SLOT_COUNTS[item.category] > 1 ? ' Pick its spot in the room above.' : '';
  useAnnouncement(`${formatItemName(item)} selected.${slotHint} Its actions are below the items.`);

  return (
    <View style={styles.row}>
      <IconButton
        icon="x"
        label="Cancel"
        backgroundColor="surfaceMuted"
        onPress={onCancel}
        style={styles.cancel}
      />
      <View style={styles.mainAction}>
        <MainAction {...props} />
      </View>
    </View>
  );
}

function MainAction({
  selection: { item, status, slotIndex },
  onPurchase,
  onRemove,
}: MainActionProps) {
  if (status === 'placed') {
    return <Button variant="soft" icon="archive" label="Put away" onPress={() => onRemove(item)} />;
  }
  return (
    <Button
      label={
        slotIndex === null ? 'Pick a spot first' : `Buy for ${formatCount(item.price, 'coin')}`
      }
      isDisabled={slotIndex === null}
      onPress={() => slotIndex !== null && onPurchase(item, slotIndex)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cancel: { width: sizes.button, height: sizes.button, borderRadius: radii.control },
  mainAction: { flex: 1 },
});
