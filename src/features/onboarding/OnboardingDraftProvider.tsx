import { createContext, type PropsWithChildren, useState } from 'react';

import { type DailySchedule, DEFAULT_DAILY_SCHEDULE } from '@/domain/times';
import { useRequiredContext } from '@/shared/hooks/useRequiredContext';

import { STARTER_HABITS, type StarterHabit } from './starterHabits';

interface OnboardingDraft extends DailySchedule {
  starterHabits: readonly StarterHabit[];
}

interface OnboardingDraftState extends OnboardingDraft {
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
}

const OnboardingDraftContext = createContext<OnboardingDraftState | null>(null);

/** Holds the choices of all pages in memory until the last page stores them. */
export function OnboardingDraftProvider({ children }: PropsWithChildren) {
  const [draft, setDraft] = useState<OnboardingDraft>({
    ...DEFAULT_DAILY_SCHEDULE,
    starterHabits: STARTER_HABITS,
  });
  const updateDraft = (changes: Partial<OnboardingDraft>) => setDraft({ ...draft, ...changes });
  return (
    <OnboardingDraftContext value={{ ...draft, updateDraft }}>{children}</OnboardingDraftContext>
  );
}

export function useOnboardingDraft(): OnboardingDraftState {
  return useRequiredContext(OnboardingDraftContext, 'OnboardingDraftContext');
}
