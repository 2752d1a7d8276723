import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/shared/ui/Stepper';
import { Text } from '@/shared/ui/Text';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  title: string;
  valueText: string;
}

export function StepperRow({ title, valueText, ...stepperProps }: StepperRowProps) {
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={styles.title}>
        {title}
      </Text>
      <Stepper {...stepperProps}>
        <Text variant="heading" isCentered maxFontSizeMultiplier={1.4} style={styles.value}>
          {valueText}
        </Text>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  value: { minWidth: 88 },
});
