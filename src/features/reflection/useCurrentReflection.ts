import { getReflectionDate, isInOfferWindow } from '@/domain/reflection';
import { useDailySchedule } from '@/features/profile/queries';
import { useClock, useToday } from '@/shared/hooks/useClock';

import { formatDayName } from './labels';
import { useReflection } from './queries';

/** Returns the state of the current reflection date, updated as the clock advances. */
export function useCurrentReflection() {
  const schedule = useDailySchedule();
  const today = useToday();
  const date = useClock((now) => getReflectionDate(now, schedule.wakeTime));
  const isOfferTime = useClock((now) => isInOfferWindow(now, schedule));
  const reflection = useReflection(date);

  return {
    date,
    dayName: formatDayName(date, today),
    reflection,
    isOffered: isOfferTime && !reflection,
  };
}
