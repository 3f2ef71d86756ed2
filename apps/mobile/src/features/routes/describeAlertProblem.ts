import type { CoreServices } from '../../CoreServices';

/** Says why no fixes, and so no alerts, will arrive in the background. Null when they will. */
export function describeAlertProblem({
  access,
  tracking,
}: Pick<CoreServices, 'access' | 'tracking'>): string | null {
  if (tracking.trackingState === 'paused') return 'Resume recording to get off-route alerts.';
  if (access.trackerCapabilities.locationAccess === 'always') return null;
  return 'Allow location “Always” to get off-route alerts with the screen locked.';
}
