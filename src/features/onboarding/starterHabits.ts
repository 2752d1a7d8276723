import type { AmountUnit, HabitDraft } from '@/domain/habits';
import type { LocalTime } from '@/domain/times';

export type StarterHabit = { name: string; isSelected?: boolean } & (
  | { unitType: AmountUnit; minAmount: number }
  // Until the user picks a `targetTime`, it follows the wake time.
  | { unitType: 'time'; targetTime?: LocalTime }
);

export const STARTER_HABITS: StarterHabit[] = [
  { name: 'Drink water', unitType: 'count', minAmount: 1 },
  { name: 'Stretch', unitType: 'minutes', minAmount: 2 },
  { name: 'Read', unitType: 'minutes', minAmount: 5 },
  { name: 'Step outside', unitType: 'minutes', minAmount: 5 },
  { name: 'Get up', unitType: 'time' },
];

export function toHabitDraft(habit: StarterHabit, wakeTime: LocalTime): HabitDraft {
  const draft = { name: habit.name, unitType: habit.unitType, reminderTime: null };
  return habit.unitType === 'time'
    ? { ...draft, minAmount: null, targetTime: habit.targetTime ?? wakeTime }
    : { ...draft, minAmount: habit.minAmount, targetTime: null };
}
