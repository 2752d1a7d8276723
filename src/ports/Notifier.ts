import type { ReminderText, ReminderTime } from '@/domain/reminders';

/** `denied` can still be requested in the app; `blocked` changes only in the system settings. */
export type NotificationPermission = 'granted' | 'denied' | 'blocked';

/** Local notifications. */
export interface Notifier {
  /** Replaces the pending notification with the same `id`, if any. */
  schedule(id: string, time: ReminderTime, text: ReminderText): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (id: string) => void): () => void;
}
