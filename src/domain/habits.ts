import type { NumberRange } from './range';
import type { TextRule } from './text';
import { countMinutesUntil, type LocalTime } from './times';

export type AmountUnit = 'count' | 'minutes';
export type UnitType = AmountUnit | 'time';

/** What counts as done. A time habit has only `targetTime`; the others have only `minAmount`. */
export interface HabitGoal {
  unitType: UnitType;
  minAmount: number | null;
  targetTime: LocalTime | null;
}

/** The editable part of a habit. */
export interface HabitDraft extends HabitGoal {
  name: string;
  reminderTime: LocalTime | null;
}

export const HABIT_NAME_RULE: TextRule = { fieldName: 'habit name', maxGraphemeCount: 30 };

export const AMOUNT_RANGES: Record<AmountUnit, NumberRange> = {
  count: { min: 1, max: 100 },
  minutes: { min: 1, max: 120 },
};

const ON_TIME_TOLERANCE_MINUTES = 30;

/** Keeps whichever of `amount` and `time` applies to `unitType`. */
export function buildHabitGoal(unitType: UnitType, amount: number, time: LocalTime): HabitGoal {
  return unitType === 'time'
    ? { unitType, minAmount: null, targetTime: time }
    : { unitType, minAmount: amount, targetTime: null };
}

export function isOnTime(logTime: LocalTime, targetTime: LocalTime): boolean {
  const distanceMinutes = Math.min(
    countMinutesUntil(logTime, targetTime),
    countMinutesUntil(targetTime, logTime),
  );
  return distanceMinutes <= ON_TIME_TOLERANCE_MINUTES;
}
