import type { LocalNotification, NotificationPermission, Notifier } from '@/runtime/Services';
import type { Clock } from '@/time/clock';

import { ChangeEmitter } from './ChangeEmitter';

/** Emits a change when a notification is scheduled or canceled. */
export class FakeNotifier extends ChangeEmitter implements Notifier {
  permission: NotificationPermission = 'requestable';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  openSettingsCount = 0;
  private notifications: LocalNotification[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock) {
    super();
    this.clock = clock;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  }

  /** As on a phone, a delivered notification with the same `id` is not replaced. */
  async scheduleNotification(notification: LocalNotification): Promise<void> {
    const otherPending = this.getPendingNotifications().filter(({ id }) => id !== notification.id);
    this.notifications = [...this.getDeliveredNotifications(), ...otherPending, notification];
    this.emitChange();
  }

  async cancelNotification(id: string): Promise<void> {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
    this.emitChange();
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  getPendingNotifications(): LocalNotification[] {
    return this.notifications.filter(({ deliveryTime }) => deliveryTime > this.clock.getTime());
  }

  /** Returns each alert that the user has received and that the app has not canceled. */
  getDeliveredNotifications(): LocalNotification[] {
    if (this.permission !== 'granted') return [];
    return this.notifications.filter(({ deliveryTime }) => deliveryTime <= this.clock.getTime());
  }
}
