import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** The texts of a wrapping row. At a large font size it pushes the row's controls to a new line. */
export function TextColumn({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, fontScale >= LARGE_FONT_SCALE && styles.wide]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  wide: { minWidth: '65%' },
});
