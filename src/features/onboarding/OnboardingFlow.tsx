import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootScreenProps } from '@/shared/navigation/routes';

import { DailySchedulePage } from './DailySchedulePage';
import { OnboardingDraftProvider } from './OnboardingDraftProvider';
import { RemindersPage } from './RemindersPage';
import type { OnboardingParamList } from './routes';
import { StarterHabitsPage } from './StarterHabitsPage';
import { WelcomePage } from './WelcomePage';

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingFlow({ route }: RootScreenProps<'Onboarding' | 'RedoOnboarding'>) {
  return (
    <OnboardingDraftProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {route.name === 'Onboarding' && <Stack.Screen name="Welcome" component={WelcomePage} />}
        <Stack.Screen name="DailySchedule" component={DailySchedulePage} />
        <Stack.Screen name="StarterHabits" component={StarterHabitsPage} />
        <Stack.Screen name="Reminders" component={RemindersPage} />
      </Stack.Navigator>
    </OnboardingDraftProvider>
  );
}
