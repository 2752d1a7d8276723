import { normalizeSteps } from './split';

function buildSteps(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Step ${index + 1}`,
    minutes: 10,
    ...overrides,
  }));
}

test.each([
  [-3, 5],
  [4, 5],
  [7.5, 8],
  [90, 15],
])('normalizes %d minutes to %i', (minutes, expected) => {
  expect(normalizeSteps(buildSteps(3, { minutes }))[0].minutes).toBe(expected);
});

test('cuts a title to 60 graphemes', () => {
  expect(normalizeSteps(buildSteps(3, { title: '🦤'.repeat(61) }))[0].title).toBe('🦤'.repeat(60));
});

test('keeps the first 8 steps', () => {
  expect(normalizeSteps(buildSteps(10))).toEqual(buildSteps(8));
});

test('drops blank titles before it counts the steps', () => {
  expect(normalizeSteps([{ title: ' ', minutes: 5 }, ...buildSteps(8)])).toEqual(buildSteps(8));
});

test('returns null when fewer than 3 steps have a title', () => {
  expect(normalizeSteps([{ title: '', minutes: 5 }, ...buildSteps(2)])).toBeNull();
});
