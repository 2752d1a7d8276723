import type { DayPeriod } from '@/domain/times';

export const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EDE4',
  /** The selected part of a control whose track is `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E8E1D5',
  outline: '#84908D',
  text: '#1F2A2A',
  textSecondary: '#5C6866',
  primary: '#1F6F63',
  onPrimary: '#FFFFFF',
  primarySoft: '#E2F1EB',
  accent: '#A84B12',
  accentSoft: '#FDEFD9',
  danger: '#B93A32',
  inverseSurface: '#1F2A2A',
  inverseText: '#FAF7F2',
  inversePrimary: '#6CCBB6',
  textOnLightArt: '#1F2A2A',
  textOnDarkArt: '#FFFFFF',
  moodFace: '#2B2F45',
  scrim: 'rgba(18, 24, 23, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121817',
  surface: '#1B2322',
  surfaceMuted: '#242E2C',
  surfaceRaised: '#364441',
  border: '#2E3A38',
  outline: '#71807C',
  text: '#ECF1EF',
  textSecondary: '#A3B1AD',
  primary: '#6CCBB6',
  onPrimary: '#0C2420',
  primarySoft: '#1C3833',
  accent: '#F6BC4F',
  accentSoft: '#382D18',
  danger: '#F2928A',
  inverseSurface: '#ECF1EF',
  inverseText: '#121817',
  inversePrimary: '#1F6F63',
  textOnLightArt: lightColors.textOnLightArt,
  textOnDarkArt: lightColors.textOnDarkArt,
  moodFace: lightColors.moodFace,
  scrim: 'rgba(4, 8, 7, 0.66)',
};

/** The color along the top edge of each scene's artwork. */
export const skyColors: Record<DayPeriod, string> = {
  morning: '#F5C3BC',
  day: '#A5CBEE',
  evening: '#3B3169',
  night: '#111B3A',
};

/** The color along the top edge of each room's artwork. */
export const roomWallColors = { day: '#FCE8CB', night: '#233C47' };

export const moodColors = { 1: '#C9C3EE', 2: '#BBD6F2', 3: '#BFE5D6', 4: '#FAD98C', 5: '#F9BFB0' };

export const confettiColors = ['#F6BC4F', '#5FB8A5', '#EE8366', '#8FA3DC'];

/** Returns a `backgroundImage` that fades from transparent to the `#RRGGBB` `color` at `edge`. */
export function buildFadeGradient(color: string, edge: 'top' | 'bottom' = 'bottom'): string {
  return `linear-gradient(to ${edge}, ${color}00, ${color} 96%)`;
}
