import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/shared/ui/Illustration';
import { SectionLabel } from '@/shared/ui/SectionLabel';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';
import { TimeField } from '@/shared/ui/TimeField';

import { AmountDial } from './AmountDial';
import { DIAL_SIZE } from './dialGeometry';
import type { HabitForm } from './useHabitForm';

const UNIT_SEGMENTS = [
  { value: 'count', label: 'Count' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'time', label: 'Time' },
] as const;

export function GoalFields({ form }: { form: HabitForm }) {
  const { unitType } = form.draft;
  return (
    <>
      <SectionLabel>What counts as done</SectionLabel>
      <SegmentedControl
        label="Unit"
        segments={UNIT_SEGMENTS}
        value={unitType}
        onChange={form.setUnitType}
      />
      <View style={styles.picker}>
        {unitType === 'time' ? (
          <>
            <Illustration name="dailySchedule" height={112} />
            <TimeField
              isLarge
              label="Target time"
              value={form.targetTime}
              onChange={form.setTargetTime}
            />
            <Text variant="caption" color="textSecondary" isCentered>
              Earlier or later still counts.
            </Text>
          </>
        ) : (
          <AmountDial unit={unitType} amount={form.amount} onChange={form.setAmount} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: 8, minHeight: DIAL_SIZE, marginTop: 16, marginBottom: 16 },
});
