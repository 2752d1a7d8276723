import type { LocalDate } from '@/domain/dates';
import type { Mood, ReflectionTag } from '@/domain/reflection';
import { formatDate } from '@/shared/format/dates';

export const MOOD_LABELS: Record<Mood, string> = {
  1: 'Rough',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const TAG_LABELS: Record<ReflectionTag, string> = {
  'first-step': 'Took the first step',
  'slept-well': 'Slept well',
  tired: 'Tired',
  focused: 'Focused',
  'got-outside': 'Got outside',
  anxious: 'Anxious',
  rested: 'Rested',
  'too-much-on': 'Too much on',
};

/** Names `date` within a sentence: "today", or "Friday" on any other date. */
export function formatDayName(date: LocalDate, today: LocalDate): string {
  return date === today ? 'today' : formatDate(date, 'EEEE');
}
