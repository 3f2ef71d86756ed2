import type { CoreServices } from '../../CoreServices';

/** Shows a toast while the app is visible, and a notification otherwise. */
export class TeamAnnouncer {
  private readonly notificationIds = new Set<string>();

  constructor(private readonly services: Pick<CoreServices, 'platform' | 'toasts'>) {}

  requestPermission(): void {
    this.services.platform.notifier.requestPermission().catch(ignoreNotifierError);
  }

  /** A notification replaces the previous one about the same member. */
  announce(memberId: string, message: string): void {
    const { platform, toasts } = this.services;
    if (platform.deviceState.isForeground) return toasts.showToast(message);

    const id = `team-${memberId}`;
    this.notificationIds.add(id);
    platform.notifier
      .showNotification({ id, title: 'Team', body: message })
      .catch(ignoreNotifierError);
  }

  /** Notifications contain names, so they must not outlive the session. */
  cancelNotifications(): void {
    for (const id of this.notificationIds) {
      this.services.platform.notifier.cancelNotification(id).catch(ignoreNotifierError);
    }
  }
}

function ignoreNotifierError(): void {
  // The Team tab shows the same information, and nothing about a team may be logged.
}
