import { useQuery } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

import { type LocalTime, toReferenceTimestamp } from '@/domain/times';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

function uses24HourClock(): boolean {
  return Boolean(getCalendars()[0].uses24hourClock);
}

/** Returns a formatter that follows the phone's 12- or 24-hour setting. */
export function useFormatTime(): (time: LocalTime) => string {
  const { data: is24HourClock, refetch } = useQuery({
    queryKey: ['is24HourClock'],
    queryFn: uses24HourClock,
    initialData: uses24HourClock,
  });
  useOnForeground(() => void refetch({ cancelRefetch: false }));
  return (time) => (is24HourClock ? time : lightFormat(toReferenceTimestamp(time), 'h:mm a'));
}
