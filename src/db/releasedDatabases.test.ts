// Each fixture is a database written by a release. Later releases must open it whole, so neither a
// fixture nor its expected values may change.
import { readFileSync } from 'node:fs';

import { SqlJsExecutor } from '@dev/fakes/SqlJsExecutor';

import { findHabitLog, listLogDates } from '@/repositories/habitLogs';
import { listHabits } from '@/repositories/habits';
import { listOwnedItems } from '@/repositories/ownedItems';
import { findPartner } from '@/repositories/partner';
import { getProfile } from '@/repositories/profile';
import { listReflections } from '@/repositories/reflections';
import { listSteps } from '@/repositories/steps';
import { getTask } from '@/repositories/tasks';

import { openDatabase } from './database';
import { coinEvents } from './schema';

describe('the database of release 1.0.0', () => {
  let db;

  beforeAll(async () => {
    db = await openDatabase(
      await SqlJsExecutor.open(readFileSync(`${__dirname}/fixtures/1.0.0.sqlite`)),
    );
  });

  test('keeps the profile', () => {
    expect(getProfile(db)).toMatchObject({
      wakeTime: '07:30',
      bedTime: '00:30',
      onboardedAt: new Date('2027-01-01T09:00Z'),
      notificationsEnabled: true,
      coins: 10,
    });
  });

  test('keeps the tasks', () => {
    expect([getTask(db, 1), getTask(db, 2)]).toMatchObject([
      { title: 'Send the tax form', status: 'done', doneDate: '2027-01-07' },
      { title: 'Write the report', status: 'open', mainForDate: '2027-01-08' },
    ]);
  });

  test('keeps the steps', () => {
    expect(listSteps(db, 2)).toMatchObject([
      { title: 'Open the document', minutes: 5, done: true, source: 'manual' },
      { title: 'Draft the “résumé”', minutes: 15, done: false, source: 'ai' },
    ]);
  });

  test('keeps the habits', () => {
    expect(listHabits(db)).toMatchObject([
      { name: 'Stretch', unitType: 'minutes', minAmount: 2, reminderTime: '08:30' },
      { name: 'Get up', unitType: 'time', targetTime: '07:30' },
      { name: 'Water', unitType: 'count', minAmount: 3, archived: true },
    ]);
  });

  test('keeps the habit logs', () => {
    expect(listLogDates(db, 1, '2027-01-01', '2027-01-08')).toEqual([
      '2027-01-01',
      '2027-01-02',
      '2027-01-04',
      '2027-01-05',
      '2027-01-06',
    ]);
    expect(findHabitLog(db, 2, '2027-01-07').onTime).toBe(true);
  });

  test('keeps the reflections', () => {
    expect(listReflections(db, { limit: 10, offset: 0 })).toMatchObject([
      { date: '2027-01-07', mood: 5, tags: ['first-step', 'rested'], note: "It's done.\nAt last." },
      { date: '2027-01-06', mood: 2, tags: [], note: null },
    ]);
  });

  test('keeps the partner', () => {
    expect(findPartner(db)).toMatchObject({
      name: '모찌 🦤',
      growthPoints: 30,
      celebratedStage: 'baby',
    });
  });

  test('keeps the owned items', () => {
    expect(listOwnedItems(db)).toMatchObject([
      { itemId: 'rug-braided', placedSlot: null },
      { itemId: 'rug-daisy', placedSlot: 0 },
      { itemId: 'poster-footprints', placedSlot: 2 },
    ]);
  });

  test('keeps the ledger', () => {
    const events = db.select().from(coinEvents).orderBy(coinEvents.id).all();

    expect(events.map((event) => event.amount)).toEqual([
      3, 3, 3, 3, 3, 3, 3, 3, 5, 1, 1, -1, 0, -20, 0,
    ]);
  });
});
