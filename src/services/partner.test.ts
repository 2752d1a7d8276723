import { seedPartner } from '@dev/sampleData/partner';
import { seedTask } from '@dev/sampleData/tasks';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { findPartner } from '@/repositories/partner';

import { celebrateStage, receiveEgg } from './partner';
import { reopenTask } from './tasks';

const now = new Date('2027-01-08T09:00');
let db;

beforeEach(async () => {
  ({ db } = await createTestDatabase());
});

describe('receiveEgg', () => {
  test('starts at 0 growth points despite earlier awards', () => {
    seedTask(db, { isDone: true }, now);

    receiveEgg(db, ' Mochi ', now);

    expect(findPartner(db)).toEqual({
      id: 1,
      name: 'Mochi',
      receivedAt: now,
      growthPoints: 0,
      celebratedStage: 'egg',
    });
  });

  test('rejects a name of 13 graphemes', () => {
    expect(() => receiveEgg(db, 'Sir Waddlesby', now)).toThrow(
      'partner name has 13 graphemes; expected 1 to 12',
    );
  });

  test('keeps an existing partner', () => {
    receiveEgg(db, 'Mochi', now);

    receiveEgg(db, 'Pip', now);

    expect(findPartner(db).name).toBe('Mochi');
  });
});

test('undoing an award from before the egg removes no growth points', () => {
  const earlierTaskId = seedTask(db, { isDone: true }, now);
  receiveEgg(db, 'Mochi', now);
  seedTask(db, { isDone: true }, now);

  reopenTask(db, earlierTaskId, now);

  expect(findPartner(db).growthPoints).toBe(5);
});

test.each([
  ['records a reached stage', 30, 'egg', 'baby', 'baby'],
  ['ignores an unreached stage', 29, 'egg', 'baby', 'egg'],
  ['does not skip a stage', 150, 'egg', 'child', 'egg'],
  ['does not return to an earlier stage', 150, 'child', 'baby', 'child'],
])('celebrateStage %s', (_title, growthPoints, celebratedStage, stage, expectedStage) => {
  seedPartner(db, { growthPoints, celebratedStage }, now);

  celebrateStage(db, stage);

  expect(findPartner(db).celebratedStage).toBe(expectedStage);
});
