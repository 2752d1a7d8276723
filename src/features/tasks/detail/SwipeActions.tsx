import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface SwipeActionsProps {
  onEdit: () => void;
  onDelete: () => void;
}

/** Hidden from screen readers, which reach the same actions through the row. */
export function SwipeActions({ onEdit, onDelete }: SwipeActionsProps) {
  return (
    <View aria-hidden style={styles.actions}>
      <SwipeAction icon="edit-2" label="Edit" backgroundColor="primary" onPress={onEdit} />
      <SwipeAction icon="trash-2" label="Delete" backgroundColor="danger" onPress={onDelete} />
    </View>
  );
}

interface SwipeActionProps {
  icon: IconName;
  label: string;
  backgroundColor: ColorName;
  onPress: () => void;
}

function SwipeAction({ icon, label, backgroundColor, onPress }: SwipeActionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      tabIndex={-1}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} size={18} color="onPrimary" />
      <Text variant="captionMedium" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
