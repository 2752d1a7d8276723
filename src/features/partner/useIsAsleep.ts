import { isTimeInRange, toLocalTime } from '@/domain/times';
import { useDailySchedule } from '@/features/profile/queries';
import { useClock } from '@/shared/hooks/useClock';

/** The partner sleeps from the user's bedtime until their wake time. */
export function useIsAsleep(): boolean {
  const { bedTime, wakeTime } = useDailySchedule();
  return useClock((now) => isTimeInRange(toLocalTime(now), bedTime, wakeTime));
}
