import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LocalDate } from '@/domain/dates';
import { getReflectionDate } from '@/domain/reflection';
import { EVENING_REMINDER_ID } from '@/domain/reminders';
import { useDailySchedule } from '@/features/profile/queries';
import { useAdapters } from '@/shared/hooks/useAdapters';

/** Opens the reflection for a tap on the evening prompt, and Home for any other reminder. */
export function useReminderTaps(): void {
  const { notifier } = useAdapters();
  const navigation = useNavigation();
  const { wakeTime } = useDailySchedule();

  useEffect(() => {
    return notifier.subscribeToTaps((reminderId) => {
      const reflectionDate =
        reminderId === EVENING_REMINDER_ID ? getReflectionDate(new Date(), wakeTime) : null;
      navigation.dispatch((state) => buildResetAction(state, reflectionDate));
    });
  }, [notifier, navigation, wakeTime]);
}

/** Reuses the open routes, so that their screens stay mounted with their unsaved input. */
function buildResetAction(state: NavigationState, reflectionDate: LocalDate | null) {
  const homeRoute = { ...state.routes[0], name: 'Tabs', params: { screen: 'Home' } };
  const routes = reflectionDate
    ? [homeRoute, getReflectionRoute(state, reflectionDate)]
    : [homeRoute];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function getReflectionRoute(state: NavigationState, date: LocalDate) {
  const openRoute = state.routes.find(
    ({ name, params }) =>
      name === 'Reflection' && params && 'date' in params && params.date === date,
  );
  return openRoute ?? { name: 'Reflection', params: { date } };
}
