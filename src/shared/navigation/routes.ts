import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/dates';
import type { HatchedStage } from '@/domain/partner';

export type TabParamList = {
  Home: undefined;
  Archive: undefined;
  Raise: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskList: undefined;
  TaskDetail: { taskId: number };
  TaskActions: { taskId: number };
  Split: { taskId: number };
  AddStep: { taskId: number };
  EditStep: { stepId: number };
  Habits: undefined;
  HabitEditor: { habitId: number } | undefined;
  Reflection: { date: LocalDate };
  StageCelebration: { stage: HatchedStage };
  RoomEditor: undefined;
  RedoOnboarding: undefined;
  DeleteAllData: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` throughout the app. */
    interface RootParamList extends RootStackParamList {}
  }
}
