import { buildHeatmapRows, getHeatmapPeriod } from './heatmap';

describe('getHeatmapPeriod', () => {
  test.each([
    ['2027-01-08', 0, '2026-02-01', '2027-01-08'],
    ['2027-01-08', 1, '2025-02-01', '2026-01-31'],
    ['2027-12-31', 0, '2027-01-01', '2027-12-31'],
    ['2028-02-29', 1, '2026-03-01', '2027-02-28'],
    ['2027-09-05', 0, '2026-10-01', '2027-09-05'],
  ])('on %s with pageIndex %i spans %s to %s', (today, pageIndex, startDate, endDate) => {
    expect(getHeatmapPeriod(today, pageIndex)).toMatchObject({ startDate, endDate });
  });

  test('skips no shorter month when today is the 31st', () => {
    const dayCounts = getHeatmapPeriod('2027-12-31', 0).months.map((month) => month.dayCount);

    expect(dayCounts).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
  });

  test('has 29 days in February 2028', () => {
    const { months } = getHeatmapPeriod('2029-01-08', 0);

    expect(months[0]).toEqual({ startDate: '2028-02-01', dayCount: 29 });
  });

  test('excludes the days after today', () => {
    const { months } = getHeatmapPeriod('2027-09-01', 0);

    expect(months[11]).toEqual({ startDate: '2027-09-01', dayCount: 1 });
  });
});

test("buildHeatmapRows assigns each log to its month's row", () => {
  const period = getHeatmapPeriod('2027-01-08', 0);

  const rows = buildHeatmapRows(period, ['2026-12-01', '2026-12-31', '2027-01-01']);

  expect(rows.slice(-3).map((row) => [...row.loggedDays])).toEqual([[], [1, 31], [1]]);
});
