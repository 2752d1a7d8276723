import type { Database } from '@/db/database';
import type { HabitDraft } from '@/domain/habits';
import type { DailySchedule } from '@/domain/times';
import { archiveAllHabits } from '@/repositories/habits';
import { updateProfile } from '@/repositories/profile';

import { createHabit } from './habits';

interface OnboardingChoices extends DailySchedule {
  habits: readonly HabitDraft[];
  notificationsEnabled: boolean;
}

/** Stores the choices of a first or repeated onboarding. Existing habits are archived. */
export function completeOnboarding(
  db: Database,
  { habits, ...settings }: OnboardingChoices,
  now: Date,
): void {
  db.transaction((tx) => {
    archiveAllHabits(tx);
    for (const habit of habits) createHabit(tx, habit, now);
    updateProfile(tx, { ...settings, onboardedAt: now });
  });
}
