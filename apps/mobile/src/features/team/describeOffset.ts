import type { SharedPosition } from '@hiking/team-protocol';
import { computeBearingDeg, computeDistanceM } from '@hiking/tracker';

import { type UnitFormatter } from '../../ui/UnitFormatter';

/** A smaller difference is within the error of the two altitudes. */
const SAME_HEIGHT_TOLERANCE_M = 3;

interface Offset {
  bearingDeg: number;
  distance: string;
  height: string | null;
}

export function describeOffset(
  from: SharedPosition,
  to: SharedPosition,
  formatter: UnitFormatter,
): Offset {
  return {
    bearingDeg: computeBearingDeg(from, to),
    distance: formatter.formatDistance(computeDistanceM(from, to)),
    height:
      from.altM === null || to.altM === null
        ? null
        : describeHeight(to.altM - from.altM, formatter),
  };
}

function describeHeight(heightM: number, formatter: UnitFormatter): string {
  if (Math.abs(heightM) < SAME_HEIGHT_TOLERANCE_M) return 'same height';
  return `${formatter.formatAltitude(Math.abs(heightM))} ${heightM > 0 ? 'above' : 'below'}`;
}
