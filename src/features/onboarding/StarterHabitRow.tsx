import { StyleSheet, View } from 'react-native';

import type { LocalTime } from '@/domain/times';
import { AmountDial } from '@/features/habits/editor/AmountDial';
import { formatAmount } from '@/features/habits/formatAmount';
import { playSelectionHaptic } from '@/shared/haptics';
import { CheckCircle } from '@/shared/ui/CheckCircle';
import { PickerDialog } from '@/shared/ui/PickerDialog';
import { Text } from '@/shared/ui/Text';
import { TimeField } from '@/shared/ui/TimeField';
import { Touchable } from '@/shared/ui/Touchable';
import { ValueButton } from '@/shared/ui/ValueButton';

import type { StarterHabit } from './starterHabits';

interface StarterHabitRowProps {
  habit: StarterHabit;
  wakeTime: LocalTime;
  onChange: (habit: StarterHabit) => void;
}

/** Adjusting a habit's amount or time also selects the habit. */
export function StarterHabitRow({ habit, wakeTime, onChange }: StarterHabitRowProps) {
  const { name, isSelected = false } = habit;

  const toggleSelection = () => {
    playSelectionHaptic();
    onChange({ ...habit, isSelected: !isSelected });
  };

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={toggleSelection}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={isSelected} />
        <Text variant="bodyMedium" style={styles.name}>
          {name}
        </Text>
      </Touchable>
      {habit.unitType === 'time' ? (
        <TimeField
          label={name}
          value={habit.targetTime ?? wakeTime}
          isInactive={!isSelected}
          onChange={(targetTime) => onChange({ ...habit, targetTime, isSelected: true })}
        />
      ) : (
        <PickerDialog
          title={name}
          value={habit.minAmount}
          onChange={(minAmount) => onChange({ ...habit, minAmount, isSelected: true })}
          renderTrigger={(openPicker) => (
            <ValueButton
              label={name}
              valueText={formatAmount(habit)}
              isInactive={!isSelected}
              onPress={openPicker}
            />
          )}
          renderPicker={(amount, setAmount) => (
            <AmountDial unit={habit.unitType} amount={amount} onChange={setAmount} />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 64 },
  name: { flex: 1 },
});
