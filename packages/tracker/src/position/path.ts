import { isCurrent, MAX_GAP_MS, MIN_SAMPLE_INTERVAL_MS, SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import { countDistanceM, createDistanceCounter, type DistanceCounter } from './distance';
import type { MeasuredFix } from './MeasuredFix';
import { filterPosition, type FilteredFix } from './positionFilter';

/** Two usable fixes of the same position can be this far apart. */
const MAX_FIX_ERROR_M = 300;
/** From standstill to a run. */
const MAX_SPEED_GAIN_MPS = 4;

/** An uninterrupted run of usable fixes. */
export interface Path {
  /** The position that a point stores. */
  position: FilteredFix | null;
  /** The reported or derived speed at `position`. */
  speedMps: number;
  distanceCounter: DistanceCounter | null;
}

export function createPath(): Path {
  return { position: null, speedMps: 0, distanceCounter: null };
}

/** Returns the distance in meters that `fix` adds. */
export function extendPath(path: Path, fix: MeasuredFix, speedMps: number): number {
  const { position, distanceCounter } = path;
  path.speedMps = speedMps;
  if (!position || !distanceCounter || fix.measuredAt - position.measuredAt > MAX_GAP_MS) {
    path.position = filterPosition(null, fix);
    path.distanceCounter = createDistanceCounter(fix);
    return 0;
  }
  if (fix.measuredAt - position.measuredAt < MIN_SAMPLE_INTERVAL_MS) return 0;
  path.position = filterPosition(position, fix);
  return countDistanceM(distanceCounter, path.position, speedMps);
}

/** Returns false when no current fix can tell. */
export function isStandingStill({ position, distanceCounter }: Path, now: number): boolean {
  return isCurrent(position, now) && distanceCounter?.isCrediting === false;
}

/** Detects travel between the path and `fix` that was not observed, such as a subway ride. */
export function isDisconnected({ position, speedMps }: Path, fix: MeasuredFix): boolean {
  if (!position) return false;
  const distanceM = estimateDistanceM(position, fix);
  if (distanceM <= MAX_FIX_ERROR_M) return false;

  const intervalMs = fix.measuredAt - position.measuredAt;
  const maxDistanceM = ((speedMps + MAX_SPEED_GAIN_MPS) * intervalMs) / SECOND_MS;
  return intervalMs > MAX_GAP_MS || distanceM > maxDistanceM;
}
