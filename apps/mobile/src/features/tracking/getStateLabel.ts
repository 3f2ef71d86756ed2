import type { TrackerSnapshot, TrackingState } from '@hiking/tracker';

const STATE_LABELS: Record<TrackingState, string> = {
  resting: 'Resting',
  logging: 'Logging',
  indoor: 'Indoor',
  paused: 'Paused',
};

export function getStateLabel({
  trackingState,
  isGpsWeak,
}: Pick<TrackerSnapshot, 'trackingState' | 'isGpsWeak'>): string {
  return isGpsWeak ? 'Weak GPS' : STATE_LABELS[trackingState];
}
