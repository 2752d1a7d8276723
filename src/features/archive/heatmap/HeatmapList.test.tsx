import { seedHabit } from '@dev/sampleData/habits';
import { pressButton } from '@dev/testing/actions';
import { renderArchive } from '@dev/testing/renderArchive';
import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

const renderWithLogs = (logDates, now?) => renderArchive((db) => seedHabit(db, { logDates }), now);
const listSummaries = () => screen.getAllByRole('img').map(({ props }) => props['aria-label']);
/** Lists the "x y" origin of each cell in the SVG path. */
const listCellOrigins = (testId) => screen.getByTestId(testId).props.d.match(/[\d.]+ [\d.]+/g);

describe('cells', () => {
  test('are 3 for the logs around the clock change of 2027-03-28', async () => {
    await renderWithLogs(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29T13:00');

    expect(listCellOrigins('logged-cells')).toEqual(['262.5 146.5', '272.5 146.5', '282.5 146.5']);
  });

  test('are 29 in the row of February 2028', async () => {
    await renderWithLogs(['2029-01-08'], '2029-01-08T13:00');

    const firstRowOrigins = listCellOrigins('empty-cells').filter((origin) =>
      origin.endsWith(' 3.5'),
    );

    expect(firstRowOrigins).toHaveLength(29);
  });

  test('omit a log dated after today', async () => {
    await renderWithLogs(['2027-09-01', '2027-09-06'], '2027-09-01T13:00');

    expect(listCellOrigins('logged-cells')).toEqual(['2.5 146.5']);
  });
});

describe('the list', () => {
  test('has a spoken summary of each month with a log', async () => {
    await renderWithLogs(['2026-12-30', '2026-12-31', '2027-01-08']);

    expect(listSummaries()).toEqual(['Stretch. 3 days. 2 days in December. 1 day in January']);
  });

  test('includes an archived habit after the active ones', async () => {
    await renderArchive((db) => {
      seedHabit(db, { name: 'Piano', archived: true, logDates: ['2027-01-02'] });
      seedHabit(db, { name: 'Read' });
    });

    expect(listSummaries()).toEqual(['Read. 0 days', 'Piano. Archived. 1 day. 1 day in January']);
  });

  test('omits a habit archived without a log', async () => {
    await renderArchive((db) => {
      seedHabit(db, { name: 'Piano', archived: true });
      seedHabit(db, { name: 'Read', logDates: ['2027-01-02'] });
    });

    expect(listSummaries()).toEqual(['Read. 1 day. 1 day in January']);
  });

  test('is replaced by the empty state when every log is dated after today', async () => {
    await renderWithLogs(['2027-09-06'], '2027-09-01T13:00');

    expect(screen.getByText('Your record will grow here.')).toBeOnTheScreen();
  });

  test('initially renders 3 of 10 heatmaps', async () => {
    await renderArchive((db) => {
      for (let index = 0; index < 10; index++) seedHabit(db, { logDates: ['2027-01-08'] });
    });

    expect(listSummaries()).toHaveLength(3);
  });
});

describe('paging', () => {
  test('is disabled when the first log is within the current 12 months', async () => {
    await renderWithLogs(['2026-02-01']);

    expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  });

  test('shows the logs of the previous 12 months', async () => {
    await renderWithLogs(['2025-06-01', '2027-01-08']);

    await pressButton('Previous year');

    expect(screen.getByText('Feb 2025 – Jan 2026')).toBeOnTheScreen();
    expect(listSummaries()).toEqual(['Stretch. 1 day. 1 day in June']);
  });

  test('stops at the period of the first log', async () => {
    await renderWithLogs(['2026-01-31']);

    await pressButton('Previous year');
    await pressButton('Previous year');

    expect(screen.getByText('Feb 2025 – Jan 2026')).toBeOnTheScreen();
  });

  test('returns to the current 12 months', async () => {
    await renderWithLogs(['2026-01-31']);
    await pressButton('Previous year');

    await pressButton('Next year');

    expect(screen.getByText('Feb 2026 – Jan 2027')).toBeOnTheScreen();
  });
});

describe('under a right-to-left locale', () => {
  beforeEach(() => {
    jest.replaceProperty(I18nManager, 'isRTL', true);
  });
  afterEach(() => {
    jest.restoreAllMocks();
  });

  test('the cells are mirrored, so that each row starts beside its label', async () => {
    await renderWithLogs(['2027-01-08']);

    expect(screen.getByTestId('heatmap-cells')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });
});
