import { FAKE_STEPS } from '@dev/fakes/FakeTaskSplitter';
import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/database';
import { toLocalDate } from '@/domain/dates';
import type { Reflection } from '@/domain/reflection';
import { toggleHabit } from '@/services/habits';

import { type SampleHabit, seedHabit } from './habits';
import { seedReflection } from './reflections';
import { seedTask } from './tasks';

const TASK_TITLES = [
  'Send the tax form',
  'Water the plants',
  'Reply to the landlord',
  'Unpack the last box',
  'Book the train',
  'Renew the passport',
  'Return the parcel',
];

const REFLECTIONS: Partial<Reflection>[] = [
  {
    mood: 4,
    tags: ['first-step', 'slept-well'],
    note: 'The form took ten minutes. I had put it off for a month.',
  },
  { mood: 3, tags: ['tired'] },
  { mood: 5, tags: ['focused', 'got-outside'], note: 'Walked by the river after lunch.' },
  { mood: 2, tags: [] },
  { mood: 4, tags: ['rested'] },
];

const HABIT_LOG_PROBABILITY = 0.78;

/** Returns a generator of the same pseudo-random numbers in [0, 1) on every run. */
function createRandom(): () => number {
  let state = 20270108;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Fills each of the `dayCount` days before `now` with a done task, habit logs and a reflection. */
export function seedHistory(
  db: Database,
  habits: readonly SampleHabit[],
  dayCount: number,
  now: Date,
): void {
  const getRandom = createRandom();
  const habitIds = habits.map((habit) => seedHabit(db, habit, subDays(now, dayCount)));

  for (let dayIndex = dayCount - 1; dayIndex >= 0; dayIndex--) {
    const timestamp = subDays(now, dayIndex + 1);
    const title = TASK_TITLES[dayIndex % TASK_TITLES.length];
    const steps = FAKE_STEPS.slice(dayIndex % 2);
    seedTask(db, { title, steps, doneStepCount: steps.length, isDone: true }, timestamp);

    for (const habitId of habitIds) {
      if (getRandom() < HABIT_LOG_PROBABILITY) toggleHabit(db, habitId, timestamp);
    }

    const reflection = REFLECTIONS[dayIndex % REFLECTIONS.length];
    seedReflection(db, { ...reflection, date: toLocalDate(timestamp) });
  }
}
