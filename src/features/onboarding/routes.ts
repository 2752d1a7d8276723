import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootScreenProps } from '@/shared/navigation/routes';

export type OnboardingParamList = {
  Welcome: undefined;
  DailySchedule: undefined;
  StarterHabits: undefined;
  Reminders: undefined;
};

export type OnboardingPageProps = CompositeScreenProps<
  NativeStackScreenProps<OnboardingParamList>,
  RootScreenProps<'Onboarding' | 'RedoOnboarding'>
>;
