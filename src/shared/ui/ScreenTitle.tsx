import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  isCentered?: boolean;
}

export function ScreenTitle({ title, subtitle, isCentered }: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="display" isCentered={isCentered}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text color="textSecondary" isCentered={isCentered}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, marginBottom: 16 },
});
