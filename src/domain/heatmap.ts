import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { addDaysToDate, type LocalDate, parseLocalDate, toLocalDate } from './dates';

const MONTHS_PER_PERIOD = 12;

interface HeatmapMonth {
  startDate: LocalDate;
  /** Excludes the days after today. */
  dayCount: number;
}

/** The 12 months that a heatmap covers, oldest first. `endDate` is inclusive and at most today. */
export interface HeatmapPeriod {
  startDate: LocalDate;
  endDate: LocalDate;
  months: HeatmapMonth[];
}

export interface HeatmapRow extends HeatmapMonth {
  /** The days of the month, from 1, that have a log. */
  loggedDays: Set<number>;
}

/** Returns the period that ends with the month of `today`, moved back by `pageIndex` years. */
export function getHeatmapPeriod(today: LocalDate, pageIndex: number): HeatmapPeriod {
  const lastOffset = pageIndex * MONTHS_PER_PERIOD;
  const firstOffset = lastOffset + MONTHS_PER_PERIOD - 1;
  const lastMonth = getPastMonth(today, lastOffset);
  return {
    startDate: getPastMonth(today, firstOffset).startDate,
    endDate: addDaysToDate(lastMonth.startDate, lastMonth.dayCount - 1),
    months: Array.from({ length: MONTHS_PER_PERIOD }, (_, index) =>
      getPastMonth(today, firstOffset - index),
    ),
  };
}

/** Returns one row for each month of `period`. `logDates` must lie within `period`. */
export function buildHeatmapRows(
  period: HeatmapPeriod,
  logDates: readonly LocalDate[],
): HeatmapRow[] {
  return period.months.map((month) => {
    const monthPrefix = month.startDate.slice(0, 'YYYY-MM-'.length);
    const days = logDates
      .filter((date) => date.startsWith(monthPrefix))
      .map((date) => Number(date.slice(monthPrefix.length)));
    return { ...month, loggedDays: new Set(days) };
  });
}

function getPastMonth(today: LocalDate, monthOffset: number): HeatmapMonth {
  const timestamp = subMonths(parseLocalDate(today), monthOffset);
  return {
    startDate: toLocalDate(startOfMonth(timestamp)),
    dayCount: monthOffset === 0 ? timestamp.getDate() : getDaysInMonth(timestamp),
  };
}
