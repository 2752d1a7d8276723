import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderTime } from '@/domain/reminders';
import { parseLocalTime } from '@/domain/times';
import type { NotificationPermission, Notifier } from '@/ports/Notifier';

const CHANNEL_ID = 'reminders';

export function createExpoNotifier(): Notifier {
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, time, text) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...text, sound: true },
        trigger: buildTrigger(time),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async getPermission() {
      const channel = await createChannel();
      return toPermission(await Notifications.getPermissionsAsync(), channel);
    },
    async requestPermission() {
      const channel = await createChannel();
      return toPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
        channel,
      );
    },
    openSystemSettings: () => Linking.openSettings(),
    subscribeToTaps,
  };
}

/** Android shows its permission prompt only after a channel exists. Repeated calls are harmless. */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission(
  { granted, canAskAgain }: Notifications.NotificationPermissionsStatus,
  channel: Notifications.NotificationChannel | null,
): NotificationPermission {
  // Android reports `granted` even after the user switches off the app's only channel.
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'blocked';
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function buildTrigger({ time, date }: ReminderTime): Notifications.NotificationTriggerInput {
  const { CALENDAR, DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (!date) return { type: DAILY, channelId: CHANNEL_ID, ...parseLocalTime(time) };

  const timestamp = new Date(`${date}T${time}`);
  if (Platform.OS === 'android') return { type: DATE, channelId: CHANNEL_ID, date: timestamp };
  // iOS turns a date trigger into a fixed interval, which would ignore a change of time zone.
  return {
    type: CALENDAR,
    repeats: false,
    year: timestamp.getFullYear(),
    month: timestamp.getMonth() + 1,
    day: timestamp.getDate(),
    ...parseLocalTime(time),
  };
}

function subscribeToTaps(onTap: (id: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse) => {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.identifier);
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
