import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './expoNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const text = { title: 'Stretch', body: 'It counts.' };
const buildResponse = (identifier) => ({ notification: { request: { identifier } } });
let notifier;

beforeEach(() => {
  notifier = createExpoNotifier();
});

test('shows a reminder that is due in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
});

test('schedules an undated reminder with its identifier and a daily trigger', async () => {
  await notifier.schedule('morning', { time: '07:05' }, text);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'morning',
    content: { title: 'Stretch', body: 'It counts.', sound: true },
    trigger: { type: 'daily', channelId: 'reminders', hour: 7, minute: 5 },
  });
});

test("schedules a dated reminder with the platform's one-time trigger", async () => {
  await notifier.schedule('habit', { time: '18:30', date: '2027-03-28' }, text);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
    Platform.select({
      ios: {
        type: 'calendar',
        repeats: false,
        year: 2027,
        month: 3,
        day: 28,
        hour: 18,
        minute: 30,
      },
      android: { type: 'date', channelId: 'reminders', date: new Date(2027, 2, 28, 18, 30) },
    }),
  );
});

test('lists the pending identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'morning' }]);

  await expect(notifier.listPendingIds()).resolves.toEqual(['morning']);
});

test('cancelAll removes both pending and delivered notifications', async () => {
  await notifier.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to "%s"', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  await expect(notifier.getPermission()).resolves.toBe(expected);
});

test('maps a disabled channel to "blocked", on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });

  await expect(notifier.getPermission()).resolves.toBe(
    Platform.select({ ios: 'granted', android: 'blocked' }),
  );
});

test('creates a channel before the permission request, on Android only', async () => {
  let channelCountAtRequest;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtRequest = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await notifier.requestPermission();

  expect(channelCountAtRequest).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('reports and clears the tap that launched the app', () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('evening'));

  notifier.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['evening']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a second tap with the same identifier', () => {
  const onTap = jest.fn();
  notifier.subscribeToTaps(onTap);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener(buildResponse('evening'));
  listener(buildResponse('evening'));

  expect(onTap.mock.calls).toEqual([['evening'], ['evening']]);
});
