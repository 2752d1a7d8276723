import type { HabitGoal } from '@/domain/habits';
import { formatCount, formatMinutes } from '@/shared/format/counts';

/** "3 times" or "5 min", for a goal whose `unitType` is not `time`. */
export function formatAmount({
  unitType,
  minAmount,
}: Pick<HabitGoal, 'unitType' | 'minAmount'>): string {
  if (minAmount === null) throw new Error(`unitType "${unitType}" has no minAmount`);
  return unitType === 'count' ? formatCount(minAmount, 'time') : formatMinutes(minAmount);
}
