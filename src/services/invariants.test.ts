import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { seedHabit } from '@dev/sampleData/habits';
import { seedTask } from '@dev/sampleData/tasks';
import { createTestDatabase } from '@dev/testing/createTestDatabase';
import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';

import { coinEvents, habits, ownedItems, steps, tasks } from '@/db/schema';
import { toLocalDate } from '@/domain/dates';
import { SLOT_COUNTS } from '@/domain/room';
import { ROOM_ITEMS } from '@/domain/roomCatalog';
import { deleteHabit } from '@/repositories/habits';
import { setPlacedSlot } from '@/repositories/ownedItems';
import { findPartner } from '@/repositories/partner';
import { getProfile } from '@/repositories/profile';
import { deleteStep } from '@/repositories/steps';
import { deleteTask } from '@/repositories/tasks';

import { toggleHabit } from './habits';
import { receiveEgg } from './partner';
import { placeItem, purchaseItem } from './room';
import { restoreStep, toggleStep } from './steps';
import { completeTask, reopenTask, setMainTask } from './tasks';

/** The items that a short sequence can sometimes afford. */
const CHEAP_ITEMS = ROOM_ITEMS.filter((item) => item.price <= 20);

const listRows = (db, table) => db.select().from(table).all();
const sumField = (rows, field) => [...rows].reduce((sum, row) => sum + row[field], 0);

/** Records the award `key` in `model`, or reverses it if it is recorded. */
function toggleAward(model, key, amount) {
  if (model.awards.has(key)) model.awards.delete(key);
  else model.awards.set(key, { amount, growth: model.hasEgg ? amount : 0 });
}

function calculateLedgerSum(model) {
  return sumField(model.awards.values(), 'amount') - sumField(model.purchasedItems, 'price');
}

/** Each operation calls a service and records its expected effect in `model`. */
const OPERATIONS = {
  createMainTask({ db, model }) {
    model.mainTaskId = seedTask(db, { steps: FAKE_STEPS.slice(0, 2) }, model.now);
  },
  setMainTask({ db, model, task }) {
    if (!task) return;
    setMainTask(db, task.id, model.now);
    if (task.status === 'open') model.mainTaskId = task.id;
  },
  completeTask({ db, model, task }) {
    if (!task) return;
    completeTask(db, task.id, model.now);
    if (task.status === 'open') toggleAward(model, `task ${task.id}`, 5);
  },
  reopenTask({ db, model, task }) {
    if (!task) return;
    reopenTask(db, task.id, model.now);
    if (task.status === 'done') toggleAward(model, `task ${task.id}`, 5);
  },
  deleteTask({ db, model, task }) {
    if (!task) return;
    deleteTask(db, task.id);
    if (model.mainTaskId === task.id) model.mainTaskId = null;
  },
  toggleStep({ db, model, step }) {
    if (!step) return;
    toggleStep(db, step.id, model.now);
    toggleAward(model, `step ${step.id}`, 1);
  },
  deleteStep({ db, model, step }) {
    if (!step) return;
    deleteStep(db, step.id);
    model.deletedStep = step;
  },
  restoreStep({ db, model }) {
    if (model.deletedStep) restoreStep(db, model.deletedStep);
    model.deletedStep = null;
  },
  toggleHabit({ db, model, habit }) {
    const habitId = habit?.id ?? seedHabit(db, {}, model.now);
    toggleHabit(db, habitId, model.now);
    toggleAward(model, `habit ${habitId} ${toLocalDate(model.now)}`, 3);
  },
  deleteHabit({ db, habit }) {
    if (habit) deleteHabit(db, habit.id);
  },
  receiveEgg({ db, model }) {
    receiveEgg(db, 'Mochi', model.now);
    model.hasEgg = true;
  },
  purchaseItem({ db, model, item, slotIndex }) {
    if (item.price > Math.max(0, calculateLedgerSum(model))) return;
    const input = { itemId: item.id, slotIndex: slotIndex % SLOT_COUNTS[item.category] };
    purchaseItem(db, input, model.now);
    model.purchasedItems.add(item);
  },
  placeItem({ db, ownedItem, slotIndex }) {
    if (!ownedItem) return;
    placeItem(db, { ...ownedItem, slotIndex: slotIndex % SLOT_COUNTS[ownedItem.category] });
  },
  unplaceItem({ db, ownedItem }) {
    if (ownedItem) setPlacedSlot(db, ownedItem.itemId, null);
  },
  advanceDay({ model }) {
    model.now = addDays(model.now, 1);
    model.mainTaskId = null;
  },
};

const sequenceArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    rowIndex: fc.nat(20),
    slotIndex: fc.nat(3),
  }),
  { minLength: 25, maxLength: 50 },
);

/** Starts with 20 coins from done tasks, so that coins can be spent and then reversed. */
function createModel(db) {
  const model = { now: new Date('2027-01-08T09:00'), awards: new Map(), purchasedItems: new Set() };
  for (let index = 0; index < 4; index++) {
    toggleAward(model, `task ${seedTask(db, { isDone: true }, model.now)}`, 5);
  }
  OPERATIONS.createMainTask({ db, model });
  return model;
}

/** Runs `sequence` on a new database. Returns the stored and expected state after each operation. */
async function runSequence(sequence) {
  const { db } = await createTestDatabase();
  const model = createModel(db);
  return sequence.map(({ name, rowIndex, slotIndex }) => {
    const selectRow = (rows) => rows[rowIndex % rows.length];
    const previousEvents = listRows(db, coinEvents);
    OPERATIONS[name]({
      db,
      model,
      task: selectRow(listRows(db, tasks)),
      step: selectRow(listRows(db, steps)),
      habit: selectRow(listRows(db, habits)),
      item: selectRow(CHEAP_ITEMS),
      ownedItem: selectRow(listRows(db, ownedItems)),
      slotIndex,
    });
    return {
      previousEvents,
      events: listRows(db, coinEvents),
      profile: getProfile(db),
      partner: findPartner(db),
      placedItems: listRows(db, ownedItems).filter((item) => item.placedSlot !== null),
      mainTasks: listRows(db, tasks).filter((task) => task.mainForDate === toLocalDate(model.now)),
      expected: {
        ledgerSum: calculateLedgerSum(model),
        growthPoints: sumField(model.awards.values(), 'growth'),
        mainTaskIds: model.mainTaskId ? [model.mainTaskId] : [],
      },
    };
  });
}

/** The seed gives every test the same sequences, so each one runs only once. */
const statesBySequence = new Map();

/** Calls `assertInvariant` with the state after each operation of 60 seeded random sequences. */
function checkInvariant(assertInvariant) {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    const key = JSON.stringify(sequence);
    if (!statesBySequence.has(key)) statesBySequence.set(key, await runSequence(sequence));
    statesBySequence.get(key).forEach(assertInvariant);
  });
  return fc.assert(property, { seed: 20270108, numRuns: 60 });
}

test('coins equal max(0, unreversed awards minus purchases)', async () => {
  await checkInvariant(({ profile, expected }) => {
    expect(profile.coins).toBe(Math.max(0, expected.ledgerSum));
  });
});

test('growth points equal the unreversed awards made since the egg', async () => {
  await checkInvariant(({ partner, expected }) => {
    expect(partner?.growthPoints ?? 0).toBe(expected.growthPoints);
  });
});

test('no slot holds two items', async () => {
  await checkInvariant(({ placedItems }) => {
    const slotKeys = placedItems.map((item) => `${item.category} ${item.placedSlot}`);
    expect(slotKeys).toEqual([...new Set(slotKeys)]);
  });
});

test('ledgerSum equals the sum of the coin events', async () => {
  await checkInvariant(({ profile, events }) => {
    expect(profile.ledgerSum).toBe(sumField(events, 'amount'));
  });
});

test('the ledger is append-only', async () => {
  await checkInvariant(({ events, previousEvents }) => {
    expect(events.slice(0, previousEvents.length)).toEqual(previousEvents);
  });
});

test('only the task chosen last today is the main task', async () => {
  await checkInvariant(({ mainTasks, expected }) => {
    expect(mainTasks.map((task) => task.id)).toEqual(expected.mainTaskIds);
  });
});
