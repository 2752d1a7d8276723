import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { confettiColors } from '@/shared/theme/colors';
import { radii } from '@/shared/theme/layout';

const PARTICLE_COUNT = 44;
const DURATION_MS = 5200;
/** The part of the screen's height that a particle crosses before it has faded out. */
const FALL_FRACTION = 0.55;
const DRIFT_DISTANCE = 18;

/** Falls once, on mount, and fades out above the text. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { width, height } = useSafeAreaFrame();
  // Multiples of an irrational number, modulo 1, look random but never cluster.
  const left = ((index * Math.SQRT2) % 1) * width;
  const startProgress = (index / PARTICLE_COUNT) * 0.35;
  const endProgress = startProgress + 0.4 + ((index * Math.E) % 1) * 0.25;
  const totalDegrees = index % 2 === 0 ? 540 : -420;

  const fallStyle = useAnimatedStyle(() => {
    const fraction = interpolate(progress.get(), [startProgress, endProgress], [0, 1], 'clamp');
    return {
      opacity: interpolate(fraction, [0, 0.03, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.sin(index + fraction * 2 * Math.PI) * DRIFT_DISTANCE },
        { translateY: fraction * height * FALL_FRACTION },
        { rotate: `${fraction * totalDegrees}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.particle,
        index % 3 !== 0 && styles.longParticle,
        { left, backgroundColor: confettiColors[index % confettiColors.length] },
        fallStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 8, borderRadius: radii.full },
  longParticle: { height: 15 },
});
