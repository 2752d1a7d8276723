import { getDayPeriod } from '@/domain/times';
import { useClock } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/theme/ThemeProvider';

export function useRoomLighting(): 'day' | 'night' {
  const { scheme } = useTheme();
  const isNight = useClock((now) => getDayPeriod(now) === 'night');
  return isNight || scheme === 'dark' ? 'night' : 'day';
}
