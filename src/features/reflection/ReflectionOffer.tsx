import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { radii } from '@/shared/theme/layout';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Icon } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { useCurrentReflection } from './useCurrentReflection';

const SUBTITLE = 'One tap is enough.';

/** Home's card around bedtime. It renders nothing while `ReflectionLink` is shown. */
export function ReflectionOffer() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { date, dayName, isOffered } = useCurrentReflection();
  if (!isOffered) return null;

  const title = `How was ${dayName}?`;
  return (
    <Touchable
      aria-label={`${title} ${SUBTITLE}`}
      onPress={() => navigation.navigate('Reflection', { date })}
      style={styles.card}
    >
      <IconTile icon="moon" color="accent" backgroundColor="surface" />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {SUBTITLE}
        </Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
