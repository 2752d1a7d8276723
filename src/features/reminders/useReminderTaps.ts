import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { EVENING_REMINDER_ID } from '@/domain/reminders';
import { useAdapters } from '@/shared/hooks/useAdapters';

/** Opens the reflection for a tap on the evening prompt, and Home for any other reminder. */
export function useReminderTaps(): void {
  const { notifier } = useAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    return notifier.subscribeToTaps((id) => {
      const homeRoute = { name: 'Tabs' } as const;
      navigation.reset({
        routes: id === EVENING_REMINDER_ID ? [homeRoute, { name: 'Reflection' }] : [homeRoute],
      });
    });
  }, [notifier, navigation]);
}
