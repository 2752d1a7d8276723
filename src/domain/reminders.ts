import { addDaysToDate, type LocalDate, toLocalDate } from './dates';
import { type DailySchedule, getReflectionTime, type LocalTime, toLocalTime } from './times';

export const EVENING_REMINDER_ID = 'evening';

export const MORNING_REMINDER_TEXT: ReminderText = {
  title: 'Good morning',
  body: 'One small step is waiting for you.',
};
const EVENING_REMINDER_TEXT: ReminderText = { title: 'How was today?', body: 'One tap is enough.' };
const HABIT_REMINDER_BODY = 'Just the small version. It counts.';

/** iOS keeps 64 pending notifications, and the daily reminders use two. */
const MAX_HABIT_REMINDER_COUNT = 60;

export interface ReminderTime {
  time: LocalTime;
  /** Without a date, the reminder repeats daily. */
  date?: LocalDate;
}

export interface ReminderText {
  title: string;
  body: string;
}

export interface Reminder {
  id: string;
  time: ReminderTime;
  text: ReminderText;
}

export interface RemindedHabit {
  id: number;
  name: string;
  reminderTime: LocalTime;
  isDoneToday: boolean;
}

interface ReminderState extends DailySchedule {
  notificationsEnabled: boolean;
  habits: readonly RemindedHabit[];
}

/** Returns every reminder that should be pending at `now`. */
export function buildReminderSchedule(state: ReminderState, now: Date): Reminder[] {
  if (!state.notificationsEnabled) return [];
  return [
    { id: 'morning', time: { time: state.wakeTime }, text: MORNING_REMINDER_TEXT },
    {
      id: EVENING_REMINDER_ID,
      time: { time: getReflectionTime(state.bedTime) },
      text: EVENING_REMINDER_TEXT,
    },
    ...buildHabitReminders(state.habits, now),
  ];
}

/** Habit reminders are dated, so that today's can be left out once the habit is done. */
function buildHabitReminders(habits: readonly RemindedHabit[], now: Date): Reminder[] {
  if (habits.length === 0) return [];
  const today = toLocalDate(now);
  const orderedHabits = [...habits].sort((a, b) => a.reminderTime.localeCompare(b.reminderTime));
  const reminders = orderedHabits
    .filter((habit) => !habit.isDoneToday && habit.reminderTime > toLocalTime(now))
    .map((habit) => buildHabitReminder(habit, today));

  for (let dayCount = 1; reminders.length < MAX_HABIT_REMINDER_COUNT; dayCount++) {
    const date = addDaysToDate(today, dayCount);
    reminders.push(...orderedHabits.map((habit) => buildHabitReminder(habit, date)));
  }
  return reminders.slice(0, MAX_HABIT_REMINDER_COUNT);
}

function buildHabitReminder(habit: RemindedHabit, date: LocalDate): Reminder {
  return {
    id: `habit-${habit.id}-${date}`,
    time: { time: habit.reminderTime, date },
    text: { title: habit.name, body: HABIT_REMINDER_BODY },
  };
}
