import { computeBearingDeg, computeDistanceM, type Position } from '@hiking/tracker';

import type { CoreServices } from '../../CoreServices';
import { formatBearing } from '../../ui/formatBearing';
import type { Stat } from '../../ui/StatGrid';
import { NO_VALUE } from '../../ui/UnitFormatter';

/** The straight-line distance and the bearing from the last fix to `waypoint`. */
export function listWaypointStats(
  { settings, tracking }: Pick<CoreServices, 'settings' | 'tracking'>,
  waypoint: Position,
): Stat[] {
  const fix = tracking.lastFix;
  const distanceM = fix && computeDistanceM(fix, waypoint);
  return [
    { label: 'Distance', value: settings.formatter.formatDistance(distanceM) },
    { label: 'Bearing', value: fix ? formatBearing(computeBearingDeg(fix, waypoint)) : NO_VALUE },
  ];
}
