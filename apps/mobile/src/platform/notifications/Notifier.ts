export interface LocalNotification {
  /** A notification replaces an earlier one with the same identifier. */
  id: string;
  title: string;
  body: string;
}

/** Local notifications with sound and vibration, shown also in the foreground. */
export interface Notifier {
  /** Opens the permission prompt if it is still available. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
