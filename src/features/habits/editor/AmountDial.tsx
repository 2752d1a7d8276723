import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { AMOUNT_RANGES, type AmountUnit } from '@/domain/habits';
import { clampToRange } from '@/domain/range';
import { formatCount, pluralizeNoun } from '@/shared/format/counts';
import { playSelectionHaptic } from '@/shared/haptics';
import { useTheme } from '@/shared/theme/ThemeProvider';
import { Stepper } from '@/shared/ui/Stepper';
import { Text } from '@/shared/ui/Text';

import {
  buildArcPath,
  buildTicksPath,
  DIAL_SIZE,
  getFractionAtPoint,
  getPointAtFraction,
  isPointOnArc,
  type Point,
} from './dialGeometry';

const UNIT_NOUNS: Record<AmountUnit, string> = { count: 'time', minutes: 'minute' };
/** On a narrower screen the step buttons fit only beside the ends of the arc. */
const MIN_WIDE_SCREEN_WIDTH = 390;
const ARC_PROPS = { fill: 'none', strokeWidth: 16, strokeLinecap: 'round' } as const;

interface AmountDialProps {
  unit: AmountUnit;
  amount: number;
  onChange: (amount: number) => void;
}

export function AmountDial({ unit, amount, onChange }: AmountDialProps) {
  const { colors } = useTheme();
  const isNarrowScreen = useSafeAreaFrame().width < MIN_WIDE_SCREEN_WIDTH;
  const range = AMOUNT_RANGES[unit];
  const span = range.max - range.min;
  const fraction = (amount - range.min) / span;
  const thumb = getPointAtFraction(fraction);

  const changeAmount = (requestedAmount: number) => {
    const nextAmount = clampToRange(Math.round(requestedAmount), range);
    if (nextAmount === amount) return;
    playSelectionHaptic();
    onChange(nextAmount);
  };
  const moveThumb = (point: Point, maxFractionChange: number) => {
    const nextFraction = getFractionAtPoint(point);
    if (nextFraction === null || Math.abs(nextFraction - fraction) > maxFractionChange) return;
    changeAmount(range.min + nextFraction * span);
  };
  const panGesture = usePanGesture({
    manualActivation: true,
    // Any other touch is left to the enclosing scroll view.
    onTouchesDown: ({ allTouches: [touch], handlerTag }) => {
      if (touch && isPointOnArc(touch)) scheduleOnRN(moveThumb, touch, 1);
      else GestureStateManager.fail(handlerTag);
    },
    onTouchesMove: ({ handlerTag }) => GestureStateManager.activate(handlerTag),
    // The limit stops a drag through the gap at the bottom from jumping to the other end.
    onUpdate: ({ x, y }) => scheduleOnRN(moveThumb, { x, y }, 0.75),
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Amount"
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={amount}
          aria-valuetext={formatCount(amount, UNIT_NOUNS[unit])}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            changeAmount(amount + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={styles.dial}
        >
          <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
            <Path {...ARC_PROPS} d={buildArcPath(1)} stroke={colors.border} />
            <Path {...ARC_PROPS} d={buildArcPath(fraction)} stroke={colors.primary} />
            <Path
              {...ARC_PROPS}
              d={buildTicksPath()}
              stroke={colors.outline}
              strokeWidth={1.5}
              opacity={0.55}
            />
            <Circle
              cx={thumb.x}
              cy={thumb.y}
              r={14}
              fill={colors.surface}
              stroke={colors.primary}
              strokeWidth={4}
            />
          </Svg>
          <Text variant="hero">{amount}</Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
            {pluralizeNoun(amount, UNIT_NOUNS[unit])}
          </Text>
        </View>
      </GestureDetector>
      <Stepper
        label="amount"
        value={amount}
        range={range}
        onChange={onChange}
        style={[styles.stepper, isNarrowScreen && styles.loweredStepper]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 8,
  },
  stepper: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  loweredStepper: { bottom: -4 },
});
