import { useState } from 'react';

import { AMOUNT_RANGES, buildHabitGoal, HABIT_NAME_RULE, type HabitDraft } from '@/domain/habits';
import { clampToRange } from '@/domain/range';
import { useTextField } from '@/shared/hooks/useTextField';

const DEFAULT_AMOUNT = 5;
const DEFAULT_TARGET_TIME = '07:00';
const NEW_HABIT: HabitDraft = {
  name: '',
  unitType: 'minutes',
  minAmount: DEFAULT_AMOUNT,
  targetTime: null,
  reminderTime: null,
};
const DRAFT_KEYS = ['name', 'unitType', 'minAmount', 'targetTime', 'reminderTime'] as const;

export type HabitForm = ReturnType<typeof useHabitForm>;

/** Holds the editor's values. The amount and the target time survive a change of unit type. */
export function useHabitForm(initialDraft: HabitDraft = NEW_HABIT) {
  const nameField = useTextField({
    rule: HABIT_NAME_RULE,
    initialText: initialDraft.name,
    pluralNoun: 'Names',
    blankMessage: 'Give it a name first.',
  });
  const [unitType, setUnitType] = useState(initialDraft.unitType);
  const [requestedAmount, setAmount] = useState(initialDraft.minAmount ?? DEFAULT_AMOUNT);
  const [targetTime, setTargetTime] = useState(initialDraft.targetTime ?? DEFAULT_TARGET_TIME);
  const [reminderTime, setReminderTime] = useState(initialDraft.reminderTime);

  const amount =
    unitType === 'time' ? requestedAmount : clampToRange(requestedAmount, AMOUNT_RANGES[unitType]);
  const draft: HabitDraft = {
    name: nameField.text,
    reminderTime,
    ...buildHabitGoal(unitType, amount, targetTime),
  };
  const hasUnsavedChanges = DRAFT_KEYS.some((key) => draft[key] !== initialDraft[key]);

  return {
    draft,
    hasUnsavedChanges,
    nameField,
    amount,
    targetTime,
    setUnitType,
    setAmount,
    setTargetTime,
    setReminderTime,
  };
}
