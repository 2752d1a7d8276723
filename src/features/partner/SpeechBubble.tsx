import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { radii, shadows } from '@/shared/theme/layout';
import { durationsMs } from '@/shared/theme/motion';
import { createStylesHook } from '@/shared/theme/ThemeProvider';
import { Text } from '@/shared/ui/Text';

const MAX_WIDTH = 260;
const TAIL_SIZE = 12;
const GAP = 16;

/** Centered in its parent, pointing at the spot that is `bottom` above the parent's bottom edge. */
export function SpeechBubble({ line, bottom }: { line: string; bottom: number }) {
  const styles = useStyles();
  useAnnouncement(line);

  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.short)}
      style={[styles.container, { bottom: bottom + GAP }]}
    >
      <View style={styles.bubble}>
        <Text variant="chip" color="textOnLightArt" isCentered>
          {line}
        </Text>
      </View>
      <View style={styles.tail} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    width: MAX_WIDTH,
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.textOnDarkArt,
    boxShadow: shadows.control,
  },
  tail: {
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    marginTop: -TAIL_SIZE / 2,
    backgroundColor: colors.textOnDarkArt,
    transform: [{ rotate: '45deg' }],
  },
}));
