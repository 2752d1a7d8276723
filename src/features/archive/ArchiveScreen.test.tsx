import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedHabit } from '@dev/sampleData/habits';
import { seedHistory } from '@dev/sampleData/history';
import { seedReflection } from '@dev/sampleData/reflections';
import { seedTask } from '@dev/sampleData/tasks';
import { pressButton, pressCheckbox, pressTab, typeText } from '@dev/testing/actions';
import { advanceTime } from '@dev/testing/device';
import { renderArchive } from '@dev/testing/renderArchive';
import { fireEvent, screen } from '@testing-library/react-native';

const listHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children);
const seedLoggedHabit = (db) => seedHabit(db, { logDates: ['2027-01-08'] });
const seedDoneTask = (db, title = 'Send the tax form', now = '2027-01-08T08:00') =>
  seedTask(db, { title, isDone: true }, new Date(now));

describe('segments', () => {
  test('are replaced by the empty state while nothing is done', async () => {
    await renderArchive((db) => {
      seedHabit(db);
      seedTask(db);
    });

    expect(listHeadings()).toEqual(['Archive', 'Your record will grow here.']);
    expect(screen.queryByRole(/tab|button/, { name: 'Habits' })).toBeNull();
  });

  test.each([
    ['Habits', [seedLoggedHabit, seedDoneTask, seedReflection]],
    ['Tasks', [seedHabit, seedDoneTask, seedReflection]],
    ['Reflections', [seedHabit, seedTask, seedReflection]],
  ])('open on %s when it is the first with a record', async (name, seedFunctions) => {
    await renderArchive((db) => seedFunctions.forEach((seedRecord) => seedRecord(db)));

    expect(screen.getByRole(/tab|button/, { name })).toBeSelected();
  });

  test.each([
    ['Habits', 'Small habits add up', seedReflection],
    ['Tasks', 'One thing at a time', seedReflection],
    ['Reflections', 'How your days felt', seedLoggedHabit],
  ])('include an empty state for %s', async (name, expected, seedDatabase) => {
    await renderArchive(seedDatabase);

    await pressTab(name);

    expect(listHeadings()).toEqual(['Archive', expected]);
  });

  test.each([
    ['Tasks', 'Completed tasks'],
    ['Reflections', 'Past reflections'],
  ])('load the second page of %s at the end of the first', async (name, listLabel) => {
    await renderArchive((db) => seedHistory(db, [], 45, new Date()));
    await pressTab(name);
    expect(screen.getByLabelText(listLabel).props.data).toHaveLength(40);

    await fireEvent(screen.getByLabelText(listLabel), 'endReached');
    await advanceTime(0);

    expect(screen.getByLabelText(listLabel).props.data).toHaveLength(45);
  });
});

describe('completed tasks', () => {
  test('are grouped by completion date, newest first', async () => {
    await renderArchive((db) => {
      seedDoneTask(db, 'Book the train', '2026-12-30T10:00');
      seedDoneTask(db, 'Water the plants', '2027-01-07T00:00');
      seedDoneTask(db, 'Return the parcel', '2027-01-07T23:59');
      seedDoneTask(db);
    });

    expect(listHeadings()).toEqual(['Archive', 'Today', 'Yesterday', 'December 30, 2026']);
  });

  test('show their step count', async () => {
    await renderArchive((db) => seedTask(db, { steps: FAKE_STEPS, isDone: true }));

    expect(screen.getByLabelText('Done: Write the report, 4 steps')).toBeOnTheScreen();
  });

  test('move from "Today" to "Yesterday" at midnight', async () => {
    await renderArchive(seedDoneTask, '2027-01-08T23:59');

    await advanceTime(60_000);

    expect(listHeadings()).toEqual(['Archive', 'Yesterday']);
  });
});

describe('reflections', () => {
  function seedReflections(db) {
    seedReflection(db, { date: '2026-12-31', mood: 1 });
    seedReflection(db, { date: '2027-01-05', mood: 5 });
    seedReflection(db, { date: '2027-01-07', tags: ['slept-well'], note: 'A long walk.' });
  }

  test('are grouped by month, newest first', async () => {
    await renderArchive(seedReflections);

    expect(listHeadings()).toEqual(['Archive', 'January 2027', 'December 2026']);
  });

  test('show their mood, tags and note', async () => {
    await renderArchive(seedReflections);

    expect(screen.getByText('Good · Slept well')).toBeOnTheScreen();
    expect(screen.getByText('A long walk.')).toBeOnTheScreen();
  });

  test('keep their own content after a tap on a second row while the first opens', async () => {
    await renderArchive(seedReflections);
    const otherRow = screen.getByRole('button', { name: /A long walk/ });
    await pressButton('Tuesday 5, Great');
    await fireEvent.press(otherRow);

    await pressButton('Save');

    expect(screen.getByText('A long walk.')).toBeOnTheScreen();
  });

  test('show an edit of a past date after its save', async () => {
    await renderArchive(seedReflections);

    await pressButton('Tuesday 5, Great');
    await typeText('Note', 'Snow.');
    await pressButton('Save');

    expect(screen.getByLabelText('Tuesday 5, Great, Snow.')).toBeOnTheScreen();
  });
});

describe('a check-off on Home after a visit', () => {
  async function renderHomeAfterVisit() {
    const app = await renderArchive((db) => {
      seedDoneTask(db);
      seedTask(db);
    });
    await pressTab('Home');
    return app;
  }

  test('reruns no task summary query', async () => {
    const { executor } = await renderHomeAfterVisit();
    const { mock } = jest.spyOn(executor, 'executeStatement');

    await pressCheckbox('Write the report');

    expect(mock.calls.filter(([sql]) => sql.includes('count(*)'))).toEqual([]);
  });

  test('appears on the next visit', async () => {
    await renderHomeAfterVisit();

    await pressCheckbox('Write the report');
    await pressTab('Archive');

    expect(screen.getByRole('button', { name: 'Done: Write the report' })).toBeOnTheScreen();
  });
});
