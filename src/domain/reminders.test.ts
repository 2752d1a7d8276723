import { buildReminderSchedule } from './reminders';

const now = new Date('2027-01-08T09:00');
const state = { notificationsEnabled: true, wakeTime: '07:00', bedTime: '00:30', habits: [] };
const habit = { id: 1, name: 'Stretch', reminderTime: '18:00', isDoneToday: false };

function listHabitReminderTimes(...habits) {
  return buildReminderSchedule({ ...state, habits }, now)
    .map((reminder) => reminder.time)
    .filter((time) => time.date);
}

test('is empty when notifications are disabled', () => {
  expect(
    buildReminderSchedule({ ...state, notificationsEnabled: false, habits: [habit] }, now),
  ).toEqual([]);
});

test('repeats the morning nudge at wakeTime and the evening prompt an hour before bedTime', () => {
  expect(buildReminderSchedule(state, now).map(({ id, time }) => [id, time])).toEqual([
    ['morning', { time: '07:00' }],
    ['evening', { time: '23:30' }],
  ]);
});

test.each([
  ['today for an undone habit', {}, '2027-01-08'],
  ['tomorrow for a habit done today', { isDoneToday: true }, '2027-01-09'],
  ['tomorrow when reminderTime has passed', { reminderTime: '09:00' }, '2027-01-09'],
])('starts %s', (_title, overrides, expectedDate) => {
  expect(listHabitReminderTimes({ ...habit, ...overrides })[0].date).toBe(expectedDate);
});

test('keeps the earliest 60 habit reminders', () => {
  const times = listHabitReminderTimes(habit, { ...habit, id: 2, reminderTime: '08:00' });

  expect(times).toHaveLength(60);
  expect(times.at(-1)).toEqual({ date: '2027-02-07', time: '08:00' });
});
