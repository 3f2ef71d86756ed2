import type { NotificationRequestInput } from 'expo-notifications';

/** The operating system's notification center, behind the API of expo-notifications. */
export class FakeNotificationCenter {
  private readonly pendingRequests = new Map<string, { title: string; dueAt: number }>();
  private readonly deliveredTitles: string[] = [];

  readonly expoNotifications = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => {},
    dismissNotificationAsync: async () => {},
    requestPermissionsAsync: async () => ({ granted: true }),

    scheduleNotificationAsync: async ({
      identifier,
      content,
      trigger,
    }: NotificationRequestInput) => {
      this.deliverDueRequests();
      const delayMs = trigger && 'seconds' in trigger ? trigger.seconds! * 1000 : 0;
      this.pendingRequests.set(identifier!, { title: content.title!, dueAt: Date.now() + delayMs });
    },

    cancelScheduledNotificationAsync: async (identifier: string) => {
      this.deliverDueRequests();
      this.pendingRequests.delete(identifier);
    },
  };

  /** Includes the notifications that were dismissed later. */
  getDeliveredTitles() {
    this.deliverDueRequests();
    return this.deliveredTitles;
  }

  private deliverDueRequests() {
    for (const [identifier, { title, dueAt }] of this.pendingRequests) {
      if (dueAt > Date.now()) continue;
      this.deliveredTitles.push(title);
      this.pendingRequests.delete(identifier);
    }
  }
}
