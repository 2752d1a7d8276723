import { lightFormat } from 'date-fns/lightFormat';
import { useCalendars } from 'expo-localization';

import { type LocalTime, toReferenceTimestamp } from '@/domain/times';

/** Returns a formatter that follows the phone's 12- or 24-hour setting. */
export function useFormatTime(): (time: LocalTime) => string {
  const [{ uses24hourClock }] = useCalendars();
  return (time) => (uses24hourClock ? time : lightFormat(toReferenceTimestamp(time), 'h:mm a'));
}
