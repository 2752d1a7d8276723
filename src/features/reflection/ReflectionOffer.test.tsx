import { seedReflection } from '@dev/sampleData/reflections';
import { advanceTime, resumeApp } from '@dev/testing/device';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

/** Throws unless Home shows exactly one of the offer and the link. */
const getEntryButton = () =>
  screen.getByRole('button', { name: /^(Reflect on|How was|Your day felt)/ });

test.each([
  ['2027-01-08T21:59', 'Reflect on today'],
  ['2027-01-08T22:00', 'How was today? One tap is enough.'],
  ['2027-01-09T04:59', 'How was Friday? One tap is enough.'],
  ['2027-01-09T05:00', 'Reflect on today'],
])('at %s with bedTime 23:00, Home shows only "%s"', async (now, expected) => {
  await renderApp({ now });

  expect(getEntryButton()).toHaveAccessibleName(expected);
});

test.each([
  ['2027-01-08T22:00', 'Your day felt good'],
  ['2027-01-09T00:40', 'Your day felt good'],
  ['2027-01-09T22:00', 'How was today? One tap is enough.'],
])('at %s with a reflection for 2027-01-08, Home shows only "%s"', async (now, expected) => {
  await renderApp({ now, seedDatabase: (db) => seedReflection(db, { date: '2027-01-08' }) });

  expect(getEntryButton()).toHaveAccessibleName(expected);
});

test('the offer starts while the app is open', async () => {
  await renderApp({ now: '2027-01-08T21:59' });

  await advanceTime(60_000);

  expect(getEntryButton()).toHaveAccessibleName('How was today? One tap is enough.');
});

test('the offer ends on return to the foreground after the cutoff', async () => {
  await renderApp({ now: '2027-01-08T22:30' });

  await resumeApp('2027-01-09T07:00');

  expect(getEntryButton()).toHaveAccessibleName('Reflect on today');
});
