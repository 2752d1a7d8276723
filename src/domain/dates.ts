import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. Sorts chronologically as text. */
export type LocalDate = string;

export const MIN_DATE: LocalDate = '0000-01-01';

export function toLocalDate(timestamp: Date): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the first instant of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the days since 1970-01-01. A date alone parses as UTC, which has no clock changes. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}
