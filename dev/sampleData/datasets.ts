import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/database';
import { updateProfile } from '@/repositories/profile';

import type { SampleHabit } from './habits';
import { seedHistory } from './history';
import { type SamplePartner, seedPartner } from './partner';
import { seedTask } from './tasks';

const TYPICAL_HABITS: SampleHabit[] = [
  { name: 'Water', unitType: 'count', minAmount: 1 },
  { name: 'Stretch', reminderTime: '08:30' },
  { name: 'Read', minAmount: 5 },
  { name: 'Get up', unitType: 'time', minAmount: null, targetTime: '07:00' },
];

const TEN_HABITS: SampleHabit[] = [
  ...TYPICAL_HABITS,
  ...['Walk', 'Breathe', 'Tidy up', 'Journal', 'Piano', 'Floss'].map((name) => ({ name })),
];

const LONGEST_TASK_TITLE =
  'Sort out the paperwork for the insurance claim and send it off before the winter';

const LONGEST_STEPS = Array.from({ length: 20 }, (_, index) => ({
  title: `Find receipt number ${index + 10} in the blue folder and photograph it.`,
  minutes: 60,
}));

const LONGEST_HABITS = Array.from({ length: 17 }, (_, index) => ({
  name: `Practice Portuguese chapter ${index + 10}`,
  minAmount: 120,
  reminderTime: '22:30',
  archived: index >= 15,
}));

const TYPICAL_PARTNER: SamplePartner = {
  growthPoints: 295,
  itemIds: [
    'curtain-gingham',
    'rug-braided',
    'furniture-bookcase',
    'furniture-floor-lamp',
    'furniture-mushroom-stool',
    'furniture-tea-table',
    'poster-white-rabbit',
    'poster-teacup',
    'poster-golden-key',
    'poster-ace-of-hearts',
    'poster-footprints',
  ],
};

const ADULT_PARTNER: SamplePartner = {
  name: 'Wigglesworth',
  growthPoints: 806,
  itemIds: [
    'curtain-stars',
    'rug-pocket-watch',
    'furniture-grandfather-clock',
    'furniture-looking-glass',
    'furniture-armchair',
    'furniture-rose-tree',
    'poster-cheshire-cat',
    'poster-footprints',
    'poster-golden-key',
    'poster-white-rabbit',
  ],
};

function seedPastDays(db: Database, now: Date): void {
  seedHistory(db, TYPICAL_HABITS, 150, now);
  seedPartner(db, TYPICAL_PARTNER, now);
  seedTask(db, { title: 'Clear the kitchen table', isMain: false }, now);
  seedTask(db, { title: 'Call the dentist', isMain: false }, now);
}

const DATASETS = {
  fresh: (db) => updateProfile(db, { onboardedAt: null, notificationsEnabled: false }),
  empty: () => {},
  'no-task': seedPastDays,
  unfinished: (db, now) => {
    seedPastDays(db, now);
    seedTask(db, { steps: FAKE_STEPS, doneStepCount: 2 }, subDays(now, 1));
  },
  'no-steps': (db, now) => {
    seedHistory(db, TYPICAL_HABITS, 0, now);
    seedTask(db, {}, now);
  },
  typical: (db, now) => {
    seedPastDays(db, now);
    seedTask(db, { steps: FAKE_STEPS, doneStepCount: 1 }, now);
  },
  full: (db, now) => {
    seedHistory(db, LONGEST_HABITS, 120, now);
    seedPartner(db, ADULT_PARTNER, now);
    seedTask(db, { title: LONGEST_TASK_TITLE, isDone: true }, now);
    seedTask(db, { title: LONGEST_TASK_TITLE, steps: LONGEST_STEPS, doneStepCount: 1 }, now);
  },
  egg: (db, now) => seedPartner(db, { growthPoints: 12, coins: 12 }, now),
  hatching: (db, now) => {
    seedPartner(db, { growthPoints: 29, coins: 29 }, now);
    seedTask(db, { steps: FAKE_STEPS }, now);
  },
  grown: (db, now) => seedPartner(db, { ...ADULT_PARTNER, celebratedStage: 'baby' }, now),
  'one-day': (db, now) => {
    seedHistory(db, TEN_HABITS, 1, now);
    seedPartner(db, TYPICAL_PARTNER, now);
    seedTask(db, { steps: FAKE_STEPS }, now);
  },
  'ten-years': (db, now) => {
    seedHistory(db, TEN_HABITS, 3650, now);
    seedPartner(db, TYPICAL_PARTNER, now);
    seedTask(db, { steps: FAKE_STEPS }, now);
  },
} satisfies Record<string, (db: Database, now: Date) => void>;

export type DatasetName = keyof typeof DATASETS;

export const DATASET_NAMES = Object.keys(DATASETS) as DatasetName[];

export function seedDataset(db: Database, name: DatasetName, now: Date): void {
  db.transaction((tx) => {
    updateProfile(tx, { onboardedAt: now, notificationsEnabled: true });
    DATASETS[name](tx, now);
  });
}
