import { addDaysToDate, type LocalDate, toLocalDate } from './dates';
import type { TextRule } from './text';
import {
  type DailySchedule,
  getReflectionTime,
  isTimeInRange,
  type LocalTime,
  toLocalTime,
} from './times';

export const MOODS = [1, 2, 3, 4, 5] as const;

/** The ids are stored in the database, so they must never change. */
export const REFLECTION_TAGS = [
  'first-step',
  'slept-well',
  'tired',
  'focused',
  'got-outside',
  'anxious',
  'rested',
  'too-much-on',
] as const;

export type Mood = (typeof MOODS)[number];
export type ReflectionTag = (typeof REFLECTION_TAGS)[number];

export interface Reflection {
  date: LocalDate;
  mood: Mood;
  tags: ReflectionTag[];
  note: string | null;
}

export const REFLECTION_NOTE_RULE: TextRule = {
  fieldName: 'reflection note',
  maxGraphemeCount: 140,
  isOptional: true,
  isMultiline: true,
};

const LATEST_CUTOFF_TIME: LocalTime = '05:00';

/** Returns the date of a reflection opened at `now`: the previous date until the cutoff time. */
export function getReflectionDate(now: Date, wakeTime: LocalTime): LocalDate {
  const today = toLocalDate(now);
  return toLocalTime(now) < getCutoffTime(wakeTime) ? addDaysToDate(today, -1) : today;
}

/**
 * Tests the window from the reflection time until the next cutoff time or `wakeTime`, whichever
 * comes first. `wakeTime` comes first in a schedule with daytime sleep.
 */
export function isInOfferWindow(now: Date, { wakeTime, bedTime }: DailySchedule): boolean {
  const startTime = getReflectionTime(bedTime);
  // An end time equal to `startTime` next occurs 24 hours later, so it excludes no time.
  const endTimes = [getCutoffTime(wakeTime), wakeTime].filter((time) => time !== startTime);
  return endTimes.every((endTime) => isTimeInRange(toLocalTime(now), startTime, endTime));
}

function getCutoffTime(wakeTime: LocalTime): LocalTime {
  return wakeTime < LATEST_CUTOFF_TIME ? wakeTime : LATEST_CUTOFF_TIME;
}
