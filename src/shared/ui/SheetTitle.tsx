import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetTitleProps {
  title: string;
  message?: string;
  leading?: ReactNode;
  /** Adds a close button, for a sheet whose other buttons do not dismiss it. */
  onClose?: () => void;
}

/** The heading of a sheet or dialog. */
export function SheetTitle({ title, message, leading, onClose }: SheetTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        {leading}
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {onClose && (
          <IconButton
            icon="x"
            label="Close"
            iconSize={22}
            color="textSecondary"
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </View>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', marginVertical: -8, marginEnd: -12 },
});
