import type { LocalNotification, Notifier } from '../notifications/Notifier';
import { SerialQueue } from './SerialQueue';

const NOTIFICATION: LocalNotification = {
  id: 'recording-stopped',
  title: 'Recording stopped',
  body: 'Open the app to keep recording your hikes.',
};
const NOTIFICATION_DELAY_MS = 5 * 60_000;
const RESCHEDULE_INTERVAL_MS = 60_000;

/**
 * Keeps a "Recording stopped" notification scheduled a few minutes ahead. Ticks postpone it, so the
 * operating system shows it only after the process has ended or has been suspended.
 */
export class RecordingWatchdog {
  private readonly queue: SerialQueue;
  /** Null until `setEnabled` is called: a previous process may have left the notification behind. */
  private isEnabled: boolean | null = null;
  private scheduledAt = 0;

  constructor(
    private readonly notifier: Notifier,
    onError: (error: unknown) => void,
  ) {
    this.queue = new SerialQueue(onError);
  }

  /** Enable it only while ticks are expected to continue in the background. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.queue.enqueue(() => this.notifier.cancelNotification(NOTIFICATION.id));
    if (isEnabled) this.scheduleNotification();
  }

  handleTick(): void {
    // The difference is negative after the clock has stepped back.
    const elapsedMs = Math.abs(Date.now() - this.scheduledAt);
    if (this.isEnabled && elapsedMs >= RESCHEDULE_INTERVAL_MS) this.scheduleNotification();
  }

  private scheduleNotification(): void {
    this.scheduledAt = Date.now();
    this.queue.enqueue(() =>
      this.notifier.scheduleNotification(NOTIFICATION, NOTIFICATION_DELAY_MS),
    );
  }
}
