import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { clampToRange, type NumberRange } from '@/domain/range';
import { playSelectionHaptic } from '@/shared/haptics';

import { IconButton } from './IconButton';

interface StepperProps extends PropsWithChildren {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
  /** Returns the value after one press. The default adds `direction`. */
  getAdjacentValue?: (value: number, direction: -1 | 1) => number;
  style?: StyleProp<ViewStyle>;
}

/** Minus and plus buttons on either side of `children`. */
export function Stepper({
  label,
  value,
  range,
  onChange,
  getAdjacentValue,
  style,
  children,
}: StepperProps) {
  const changeValue = (direction: -1 | 1) => {
    const nextValue = clampToRange(
      getAdjacentValue?.(value, direction) ?? value + direction,
      range,
    );
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  };
  const colorProps = { color: 'primary', backgroundColor: 'primarySoft' } as const;

  return (
    <View style={[styles.row, style]}>
      <IconButton
        {...colorProps}
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= range.min}
        onPress={() => changeValue(-1)}
      />
      {children}
      <IconButton
        {...colorProps}
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= range.max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
