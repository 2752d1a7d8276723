import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SheetTitleProps {
  title: string;
  message?: string;
  leading?: ReactNode;
}

/** The heading of a sheet or dialog. */
export function SheetTitle({ title, message, leading }: SheetTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        {leading}
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
