import type { TrackingState } from '@hiking/tracker';

const STATE_LABELS: Record<TrackingState, string> = {
  resting: 'Resting',
  logging: 'Logging',
  indoor: 'Indoor',
  paused: 'Paused',
};

export function getStateLabel(trackingState: TrackingState): string {
  return STATE_LABELS[trackingState];
}
