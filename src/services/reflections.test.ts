import { createTestDatabase } from '@dev/testing/createTestDatabase';

import type { Reflection } from '@/domain/reflection';
import { findReflection, listReflections } from '@/repositories/reflections';

import { saveReflection } from './reflections';

const reflection: Reflection = { date: '2027-01-08', mood: 4, tags: [], note: null };
let db;

beforeEach(async () => {
  ({ db } = await createTestDatabase());
});

describe('saveReflection', () => {
  test.each([
    ['', null],
    [' \n ', null],
    [' A walk.\nA nap. ', 'A walk.\nA nap.'],
  ])('stores the note %j as %j', (note, expected) => {
    saveReflection(db, { ...reflection, note });

    expect(findReflection(db, '2027-01-08').note).toBe(expected);
  });

  test('accepts a note of 140 family emoji', () => {
    saveReflection(db, { ...reflection, note: '👨‍👩‍👧'.repeat(140) });

    expect(findReflection(db, '2027-01-08').note).toBe('👨‍👩‍👧'.repeat(140));
  });

  test('rejects a note of 141 graphemes', () => {
    expect(() => saveReflection(db, { ...reflection, note: 'a'.repeat(141) })).toThrow(
      'reflection note has 141 graphemes',
    );
  });

  test('stores tags in display order', () => {
    saveReflection(db, { ...reflection, tags: ['rested', 'first-step'] });

    expect(findReflection(db, '2027-01-08').tags).toEqual(['first-step', 'rested']);
  });

  test('replaces the reflection of the same date', () => {
    saveReflection(db, { ...reflection, mood: 2, tags: ['tired'], note: 'A long day.' });

    saveReflection(db, reflection);

    expect(listReflections(db, { limit: 10, offset: 0 })).toMatchObject([
      { date: '2027-01-08', mood: 4, tags: [], note: null },
    ]);
  });
});
