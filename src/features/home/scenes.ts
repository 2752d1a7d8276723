import dayArt from '@assets/art/scenes/scene-day.svg';
import eveningArt from '@assets/art/scenes/scene-evening.svg';
import morningArt from '@assets/art/scenes/scene-morning.svg';
import nightArt from '@assets/art/scenes/scene-night.svg';

import type { DayPeriod } from '@/domain/times';

interface Scene {
  art: number;
  greeting: string;
  isDark: boolean;
}

export const SCENES: Record<DayPeriod, Scene> = {
  morning: { art: morningArt, greeting: 'Good morning', isDark: false },
  day: { art: dayArt, greeting: 'Good afternoon', isDark: false },
  evening: { art: eveningArt, greeting: 'Good evening', isDark: true },
  night: { art: nightArt, greeting: 'Winding down', isDark: true },
};
