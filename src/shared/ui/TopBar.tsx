import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/shared/navigation/useCloseScreen';
import { sizes } from '@/shared/theme/layout';

import { IconButton } from './IconButton';

interface TopBarProps {
  /** Shows a close button instead of the back arrow. */
  isModal?: boolean;
  center?: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ isModal, center, trailing }: TopBarProps) {
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'x' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        iconSize={24}
        onPress={closeScreen}
      />
      <View style={styles.center}>{center}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  center: { flex: 1, alignItems: 'center' },
  trailing: { flexShrink: 1, minWidth: sizes.touchTarget },
});
