import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AWARD_AMOUNTS } from '@/domain/rewards';
import { type Placement, SLOT_COUNTS } from '@/domain/room';
import type { Category } from '@/domain/roomCatalog';
import { CheeringPartner } from '@/features/partner/CheeringPartner';
import { usePartner } from '@/features/partner/queries';
import { FocusedStatusBar } from '@/shared/navigation/FocusedStatusBar';
import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { radii, shadows, sizes } from '@/shared/theme/layout';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';

import { ItemGrid } from './ItemGrid';
import { RoomView } from './RoomView';
import { SelectionActions } from './SelectionActions';
import { SlotPicker } from './SlotPicker';
import { type ItemSelection, useRoomEditor } from './useRoomEditor';
import { useRoomLighting } from './useRoomLighting';

const CATEGORY_SEGMENTS = [
  { value: 'curtain', label: 'Curtain' },
  { value: 'rug', label: 'Rug' },
  { value: 'furniture', label: 'Furniture' },
  { value: 'poster', label: 'Poster' },
] as const;

function toPlacement({ item, slotIndex }: ItemSelection): Placement {
  return { itemId: item.id, category: item.category, placedSlot: slotIndex };
}

export function RoomEditorScreen() {
  const partner = usePartner();
  const lighting = useRoomLighting();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const [category, setCategory] = useState<Category>('curtain');
  const { ownedItems, selection, ...editor } = useRoomEditor();

  const header = (
    // The room extends under the status bar.
    <View style={{ marginTop: -insets.top }}>
      <RoomView
        placements={selection ? [toPlacement(selection), ...ownedItems] : ownedItems}
        renderPartner={(size) =>
          partner && (
            <CheeringPartner growth={partner} size={size} triggerCount={ownedItems.length} />
          )
        }
        leading={
          <IconButton
            icon="arrow-left"
            label="Back"
            iconSize={24}
            backgroundColor="surface"
            onPress={closeScreen}
            style={styles.backButton}
          />
        }
      >
        {selection && SLOT_COUNTS[category] > 1 && (
          <SlotPicker selection={selection} ownedItems={ownedItems} onSelect={editor.selectSlot} />
        )}
      </RoomView>
      <View style={styles.tabs}>
        <SegmentedControl
          label="Category"
          segments={CATEGORY_SEGMENTS}
          value={category}
          onChange={(nextCategory) => {
            editor.clearSelection();
            setCategory(nextCategory);
          }}
        />
      </View>
    </View>
  );
  const footer = selection && (
    <SelectionActions
      selection={selection}
      onPurchase={editor.savePlacement}
      onRemove={editor.removePlacement}
      onCancel={editor.clearSelection}
    />
  );

  return (
    <Screen layout="list" header={header} footer={footer}>
      <ScrollView key={category}>
        <ItemGrid
          category={category}
          ownedItems={ownedItems}
          selectedItem={selection?.item}
          onSelect={editor.selectItem}
        />
        <Text variant="caption" color="textSecondary" isCentered style={styles.footnote}>
          A step earns {AWARD_AMOUNTS.step} coin, a habit {AWARD_AMOUNTS.habit}, a task{' '}
          {AWARD_AMOUNTS.task}.
        </Text>
      </ScrollView>
      <FocusedStatusBar isOnDarkArt={lighting === 'night'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { borderRadius: radii.full, boxShadow: shadows.control },
  tabs: { paddingHorizontal: sizes.gutter, paddingBottom: 10 },
  footnote: { padding: sizes.gutter },
});
