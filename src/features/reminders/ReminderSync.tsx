import { useEffect, useEffectEvent } from 'react';

import { useHabitsWithLog } from '@/features/habits/queries';
import {
  useDailySchedule,
  useNotificationsEnabled,
  useUpdateProfile,
} from '@/features/profile/queries';
import { selectRemindedHabits, syncReminders } from '@/services/reminders';
import { useDatabase } from '@/shared/data/useDatabase';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useToday } from '@/shared/hooks/useClock';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useShowToast } from '@/shared/toast/ToastProvider';

import { useReportNotifierError } from './useReportNotifierError';

/** Keeps the rescheduling out of the frame that shows the result of a tap. */
export const SYNC_DELAY_MS = 150;

/** Reschedules the reminders on launch, on foreground, and after a change to their inputs. */
export function ReminderSync() {
  const db = useDatabase();
  const { notifier } = useAdapters();
  const notificationsEnabled = useNotificationsEnabled();
  const dailySchedule = useDailySchedule();
  const remindedHabits = useHabitsWithLog(useToday(), selectRemindedHabits);
  const updateProfile = useUpdateProfile();
  const showToast = useShowToast();
  const reportError = useReportNotifierError();

  const rescheduleReminders = async () => {
    if (notificationsEnabled && (await notifier.getPermission()) !== 'granted') {
      showToast({ message: 'Reminders are off. You can turn them on in Settings.' });
      updateProfile({ notificationsEnabled: false });
    }
    await syncReminders(db, notifier);
  };
  const startReschedule = () => void rescheduleReminders().catch(reportError);
  const handleInputChange = useEffectEvent(startReschedule);

  useOnForeground(startReschedule);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleInputChange(), SYNC_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [notificationsEnabled, dailySchedule, remindedHabits]);

  return null;
}
