import type { Reminder, ReminderText, ReminderTime } from '@/domain/reminders';
import type { NotificationPermission, Notifier } from '@/ports/Notifier';

/** Keeps the pending reminders in memory and never delivers them. */
export class FakeNotifier implements Notifier {
  readonly pendingReminders = new Map<string, Reminder>();
  private onTap: ((id: string) => void) | null = null;
  private readonly launchTapIds: string[] = [];

  /** `permission` is both the current state and the result of a request. */
  constructor(public permission: NotificationPermission = 'granted') {}

  async schedule(id: string, time: ReminderTime, text: ReminderText) {
    this.pendingReminders.set(id, { id, time, text });
  }

  async cancel(id: string) {
    this.pendingReminders.delete(id);
  }

  async cancelAll() {
    this.pendingReminders.clear();
  }

  async listPendingIds() {
    return [...this.pendingReminders.keys()];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }

  /** Acts as a user who grants the permission there. */
  async openSystemSettings() {
    this.permission = 'granted';
  }

  subscribeToTaps(onTap: (id: string) => void) {
    this.onTap = onTap;
    for (const id of this.launchTapIds.splice(0)) onTap(id);
    return () => {
      this.onTap = null;
    };
  }

  /** A tap without a subscriber counts as the one that launched the app. */
  simulateTap(id: string) {
    if (this.onTap) this.onTap(id);
    else this.launchTapIds.push(id);
  }
}
