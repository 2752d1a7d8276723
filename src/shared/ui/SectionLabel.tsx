import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 22, paddingBottom: 8 },
});
