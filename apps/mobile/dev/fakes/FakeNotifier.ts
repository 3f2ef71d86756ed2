import type { LocalNotification, Notifier } from '../../src/platform/notifications/Notifier';

export class FakeNotifier implements Notifier {
  isPermissionGranted = true;
  readonly shownNotifications: LocalNotification[] = [];
  readonly scheduledDelaysMs = new Map<string, number>();

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.isPermissionGranted) this.shownNotifications.push(notification);
  }

  async scheduleNotification({ id }: LocalNotification, delayMs: number): Promise<void> {
    this.scheduledDelaysMs.set(id, delayMs);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledDelaysMs.delete(id);
  }
}
