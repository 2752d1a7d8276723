import { format } from 'date-fns/format';

import { countDaysBetween, type LocalDate, parseLocalDate } from '@/domain/dates';

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

/** "Friday, January 8" */
export function formatLongDate(date: LocalDate): string {
  return formatDate(date, 'EEEE, MMMM d');
}

/** "Today", "Yesterday", "Tuesday, January 5", or "December 30, 2026" in another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatLongDate(date) : formatDate(date, 'MMMM d, yyyy');
}
