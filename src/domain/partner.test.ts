import { findUncelebratedStage, getStage, isEggCracked } from './partner';

test.each([
  [0, 'egg'],
  [29, 'egg'],
  [30, 'baby'],
  [149, 'baby'],
  [150, 'child'],
  [499, 'child'],
  [500, 'adult'],
])('getStage maps %i growth points to %s', (growthPoints, expectedStage) => {
  expect(getStage({ growthPoints, celebratedStage: 'egg' })).toBe(expectedStage);
});

test('getStage never returns a stage before celebratedStage', () => {
  expect(getStage({ growthPoints: 145, celebratedStage: 'child' })).toBe('child');
});

test.each([
  [29, 'egg', null],
  [30, 'egg', 'baby'],
  [30, 'baby', null],
  [500, 'egg', 'baby'],
  [9000, 'adult', null],
])(
  'findUncelebratedStage at %i growth points after %s returns %s',
  (growthPoints, celebratedStage, expectedStage) => {
    expect(findUncelebratedStage({ growthPoints, celebratedStage })).toBe(expectedStage);
  },
);

test.each([
  [19, false],
  [20, true],
])('isEggCracked at %i growth points returns %s', (growthPoints, expected) => {
  expect(isEggCracked(growthPoints)).toBe(expected);
});
