import { computeBearingDeg, computeDistanceM, type Fix } from '@hiking/tracker';

import type { CompassTarget } from './CompassStore';

/** Returns null for a destination within the accuracy of `fix`, where the bearing would be noise. */
export function computeTargetBearingDeg(
  fix: Fix,
  { kind, position }: CompassTarget,
): number | null {
  const isNearby = kind !== 'route' && computeDistanceM(fix, position) <= fix.hAccM;
  return isNearby ? null : computeBearingDeg(fix, position);
}
