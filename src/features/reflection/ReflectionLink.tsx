import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { sizes } from '@/shared/theme/layout';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { MOOD_LABELS } from './labels';
import { MoodFace } from './MoodFace';
import { useCurrentReflection } from './useCurrentReflection';

/** Home's row that opens the reflection. It renders nothing while `ReflectionOffer` is shown. */
export function ReflectionLink() {
  const navigation = useNavigation();
  const { date, dayName, reflection, isOffered } = useCurrentReflection();
  if (isOffered) return null;

  const label = reflection
    ? `Your day felt ${MOOD_LABELS[reflection.mood].toLowerCase()}`
    : `Reflect on ${dayName}`;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={reflection ? 'Edits your reflection' : undefined}
      onPress={() => navigation.navigate('Reflection', { date })}
      style={styles.row}
    >
      {reflection ? (
        <MoodFace mood={reflection.mood} size={30} />
      ) : (
        <Icon name="moon" size={18} color="textSecondary" />
      )}
      <Text variant="bodyMedium" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 4,
  },
  label: { flex: 1 },
});
