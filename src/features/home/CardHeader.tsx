import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { TextLink } from '@/shared/ui/TextLink';

export function CardHeader({ label }: { label: string }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text variant="overline" maxFontSizeMultiplier={1.2} color="primary" style={styles.label}>
        {label}
      </Text>
      <TextLink
        label="Pick another"
        color="textSecondary"
        onPress={() => navigation.navigate('TaskList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -2 },
  label: { flex: 1 },
});
