import { lightFormat } from 'date-fns/lightFormat';
import { subHours } from 'date-fns/subHours';

/** A wall-clock time as 24-hour `HH:mm`. Sorts chronologically as text. */
export type LocalTime = string;

export type DayPeriod = 'morning' | 'day' | 'evening' | 'night';

export interface DailySchedule {
  wakeTime: LocalTime;
  bedTime: LocalTime;
}

const MINUTES_PER_DAY = 24 * 60;

export const DEFAULT_DAILY_SCHEDULE: DailySchedule = { wakeTime: '07:00', bedTime: '23:00' };

export function toLocalTime(timestamp: Date): LocalTime {
  return lightFormat(timestamp, 'HH:mm');
}

export function parseLocalTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `time` on a fixed date without a clock change, for APIs that require a `Date`. */
export function toReferenceTimestamp(time: LocalTime): Date {
  const { hour, minute } = parseLocalTime(time);
  return new Date(2026, 0, 15, hour, minute);
}

export function getDayPeriod(timestamp: Date): DayPeriod {
  const hour = timestamp.getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  if (hour < 17) return 'day';
  return 'evening';
}

/** Counts the minutes from `startTime` forward to `endTime`, across midnight if needed. */
export function countMinutesUntil(startTime: LocalTime, endTime: LocalTime): number {
  return (toMinuteOfDay(endTime) - toMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Tests the range from `startTime` up to but excluding `endTime`, which may span midnight. */
export function isTimeInRange(time: LocalTime, startTime: LocalTime, endTime: LocalTime): boolean {
  return countMinutesUntil(startTime, time) < countMinutesUntil(startTime, endTime);
}

/** Returns the time from which the reflection is offered: one hour before `bedTime`. */
export function getReflectionTime(bedTime: LocalTime): LocalTime {
  return toLocalTime(subHours(toReferenceTimestamp(bedTime), 1));
}

function toMinuteOfDay(time: LocalTime): number {
  const { hour, minute } = parseLocalTime(time);
  return hour * 60 + minute;
}
