import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HabitEditorScreen } from '@/features/habits/editor/HabitEditorScreen';
import { HabitsScreen } from '@/features/habits/HabitsScreen';
import { OnboardingFlow } from '@/features/onboarding/OnboardingFlow';
import { StageCelebrationScreen } from '@/features/partner/StageCelebrationScreen';
import { useIsOnboarded } from '@/features/profile/queries';
import { ReflectionScreen } from '@/features/reflection/ReflectionScreen';
import { RoomEditorScreen } from '@/features/room/RoomEditorScreen';
import { DeleteAllDataSheet } from '@/features/settings/DeleteAllDataSheet';
import { useDeletedContentPurge } from '@/features/settings/useDeletedContentPurge';
import { TaskDetailScreen } from '@/features/tasks/detail/TaskDetailScreen';
import { AddStepSheet } from '@/features/tasks/editors/AddStepSheet';
import { EditStepSheet } from '@/features/tasks/editors/EditStepSheet';
import { TaskListScreen } from '@/features/tasks/list/TaskListScreen';
import { SplitSheet } from '@/features/tasks/split/SplitSheet';
import { TaskActionsSheet } from '@/features/tasks/TaskActionsSheet';
import { useAdapters } from '@/shared/hooks/useAdapters';
import type { RootStackParamList } from '@/shared/navigation/routes';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** On iOS 26 a swipe anywhere goes back, which competes with a screen's own pan gestures. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** With Metro's inline requires, `getComponent` loads each screen when it is first opened. */
export function RootNavigator() {
  const { colors } = useTheme();
  const { sheetPresentation } = useAdapters();
  const isOnboarded = useIsOnboarded();
  useDeletedContentPurge();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen name="TaskList" getComponent={() => TaskListScreen} />
          <Stack.Screen
            name="TaskDetail"
            getComponent={() => TaskDetailScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Habits" getComponent={() => HabitsScreen} />
          <Stack.Screen name="RoomEditor" getComponent={() => RoomEditorScreen} />
          <Stack.Screen
            name="StageCelebration"
            getComponent={() => StageCelebrationScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="RedoOnboarding" getComponent={() => OnboardingFlow} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen
              name="HabitEditor"
              getComponent={() => HabitEditorScreen}
              options={EDGE_SWIPE_OPTIONS}
            />
            <Stack.Screen name="Reflection" getComponent={() => ReflectionScreen} />
          </Stack.Group>
          <Stack.Group
            screenOptions={sheetPresentation.getScreenOptions(colors.surface)}
            screenLayout={({ children }) => (
              <sheetPresentation.Frame>{children}</sheetPresentation.Frame>
            )}
          >
            <Stack.Screen name="TaskActions" getComponent={() => TaskActionsSheet} />
            <Stack.Screen name="Split" getComponent={() => SplitSheet} />
            <Stack.Screen name="AddStep" getComponent={() => AddStepSheet} />
            <Stack.Screen name="EditStep" getComponent={() => EditStepSheet} />
            <Stack.Screen name="DeleteAllData" getComponent={() => DeleteAllDataSheet} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingFlow} />
      )}
    </Stack.Navigator>
  );
}
