import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Stacks a filled button above a text button. */
export function ButtonGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
