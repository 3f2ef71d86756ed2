import type { Position } from '@hiking/tracker';

export interface MapMarker {
  /** Unique among the markers of its kind. */
  readonly id: string;
  readonly kind: 'member' | 'waypoint' | 'scrub' | 'start' | 'finish';
  readonly position: Position;
  /** Shown below the symbol. Also the accessible name. */
  readonly label?: string;
  /** The position is outdated, so the marker is greyed out. */
  readonly isStale?: boolean;
  readonly onPress?: () => void;
}
