import { seedReflection } from '@dev/sampleData/reflections';
import {
  doubleTapButton,
  pressButton,
  pressCheckbox,
  pressTab,
  typeText,
} from '@dev/testing/actions';
import { advanceTime, resumeApp } from '@dev/testing/device';
import { failStatements } from '@dev/testing/failStatements';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { reflections } from '@/db/schema';
import { updateProfile } from '@/repositories/profile';

const listRows = (db) => db.select().from(reflections).all();
const pickMood = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function renderReflection(options = {}) {
  const app = await renderApp(options);
  await pressButton(/^(Reflect on|How was|Your day felt)/);
  return app;
}

async function saveMood(name) {
  await pickMood(name);
  await pressButton('Save');
}

describe('a new reflection', () => {
  test('with only a mood has a null note and appears in the archive', async () => {
    const { db } = await renderReflection();

    await saveMood('Good');
    await pressTab('Archive');

    expect(listRows(db)).toEqual([{ id: 1, date: '2027-01-08', mood: 4, tags: [], note: null }]);
    expect(screen.getByRole('button', { name: 'Today, Good' })).toBeOnTheScreen();
  });

  test('stores the selected tags as ids', async () => {
    const { db } = await renderReflection();

    await pressCheckbox('Took the first step');
    await pressCheckbox('Too much on');
    await saveMood('Okay');

    expect(listRows(db)).toMatchObject([{ tags: ['first-step', 'too-much-on'] }]);
  });

  test('is rejected with a message without a mood', async () => {
    const { db } = await renderReflection();

    await pressButton('Save');

    expect(screen.getByText('Pick a face first.')).toBeOnTheScreen();
    expect(listRows(db)).toEqual([]);
  });

  test('keeps a note of 141 graphemes in the field, with a counter and a message', async () => {
    await renderReflection();

    await typeText('Note', 'a'.repeat(141));
    await saveMood('Good');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(141));
    expect(screen.getByText('141/140')).toBeOnTheScreen();
    expect(screen.getByText('Notes can be up to 140 characters.')).toBeOnTheScreen();
  });

  test('keeps the input and shows a message when the write fails', async () => {
    const { executor } = await renderReflection();
    failStatements(executor, /^insert/);

    await typeText('Note', 'A long walk.');
    await saveMood('Good');

    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A long walk.');
  });

  test('is written once on a double tap', async () => {
    const { executor } = await renderReflection();
    await pickMood('Good');
    const { mock } = jest.spyOn(executor, 'executeStatement');

    await doubleTapButton('Save');

    expect(mock.calls.filter(([sql]) => sql.startsWith('insert'))).toHaveLength(1);
  });
});

describe('an existing reflection', () => {
  const seedDatabase = (db) => seedReflection(db, { tags: ['tired'], note: 'A long day.' });

  test('fills the form', async () => {
    await renderReflection({ seedDatabase });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Good');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Tired');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A long day.');
  });

  test('is updated by a save', async () => {
    const { db } = await renderReflection({ seedDatabase });

    await pressCheckbox('Tired');
    await typeText('Note', '');
    await saveMood('Great');

    expect(listRows(db)).toEqual([{ id: 1, date: '2027-01-08', mood: 5, tags: [], note: null }]);
  });

  test('closes without a confirmation while unchanged', async () => {
    await renderReflection({ seedDatabase });

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Your day felt good' })).toBeOnTheScreen();
  });

  test.each([
    ['mood', () => pickMood('Low')],
    ['tag', () => pressCheckbox('Rested')],
    ['note', () => typeText('Note', 'A short day.')],
  ])('asks before discarding a changed %s', async (_input, changeInput) => {
    await renderReflection({ seedDatabase });
    await changeInput();

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('the date', () => {
  test('is the previous date before the cutoff', async () => {
    await renderReflection({ now: '2027-01-09T00:40' });

    expect(screen.getByText('Friday, January 8')).toBeOnTheScreen();
  });

  test('stays the same when the cutoff passes while the screen is open', async () => {
    const { db } = await renderReflection({ now: '2027-01-09T04:59' });

    await advanceTime(60_000);
    await saveMood('Good');

    expect(listRows(db)).toMatchObject([{ date: '2027-01-08' }]);
  });

  test('differs between 00:40 and 22:00 of one day with bedTime 01:30', async () => {
    const { db } = await renderReflection({
      now: '2027-01-09T00:40',
      seedDatabase: (db) => updateProfile(db, { bedTime: '01:30' }),
    });
    await saveMood('Low');

    await resumeApp('2027-01-09T22:00');
    await pressButton('Reflect on today');
    await saveMood('Great');

    expect(listRows(db)).toMatchObject([
      { date: '2027-01-08', mood: 2 },
      { date: '2027-01-09', mood: 5 },
    ]);
  });
});
