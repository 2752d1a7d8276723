import { seedHabit } from '@dev/sampleData/habits';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { habitLogs } from '@/db/schema';
import { findHabitLog, insertHabitLog, listLogDates } from '@/repositories/habitLogs';
import { deleteHabit } from '@/repositories/habits';
import { getProfile } from '@/repositories/profile';

import { toggleHabit } from './habits';

const now = new Date('2027-01-08T23:45');
let db;

beforeEach(async () => {
  ({ db } = await createTestDatabase());
});

test("toggleHabit logs the habit's minimum amount on the local date", () => {
  const habitId = seedHabit(db, { minAmount: 7 });

  toggleHabit(db, habitId, now);

  expect(findHabitLog(db, habitId, '2027-01-08').amount).toBe(7);
});

test('toggleHabit accepts a time habit far from its target, as not on time', () => {
  const habitId = seedHabit(db, { unitType: 'time', minAmount: null, targetTime: '07:00' });

  toggleHabit(db, habitId, now);

  expect(findHabitLog(db, habitId, '2027-01-08').onTime).toBe(false);
});

test('listLogDates sorts dates that were logged out of order', () => {
  const habitId = seedHabit(db, { logDates: ['2027-09-06', '2027-09-01'] });

  expect(listLogDates(db, habitId, '2027-01-01', '2027-12-31')).toEqual([
    '2027-09-01',
    '2027-09-06',
  ]);
});

test('the schema rejects a second log for a habit and date', () => {
  const habitId = seedHabit(db, { logDates: ['2027-01-08'] });

  expect(() => insertHabitLog(db, { habitId, date: '2027-01-08', doneAt: now })).toThrow('UNIQUE');
});

test.each([
  { unitType: 'count', minAmount: 101 },
  { unitType: 'minutes', minAmount: 121 },
  { unitType: 'time', minAmount: null },
])('the schema rejects the goal %j', (goal) => {
  expect(() => seedHabit(db, goal)).toThrow('CHECK');
});

describe('deleteHabit', () => {
  beforeEach(() => deleteHabit(db, seedHabit(db, { logDates: ['2027-01-08'] })));

  test('removes the logs', () => {
    expect(db.select().from(habitLogs).all()).toEqual([]);
  });

  test('keeps the coins', () => {
    expect(getProfile(db).coins).toBe(3);
  });
});
