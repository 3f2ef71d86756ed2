import { MAX_GAP_MS } from '../durations';
import { countDistanceM, createDistanceCounter, type DistanceCounter } from './distance';
import { GOOD_H_ACC_M, type MeasuredFix } from './MeasuredFix';
import { filterPosition, type FilteredFix } from './positionFilter';

/** An uninterrupted run of usable fixes. */
export interface Path {
  /** The position that a point stores. */
  position: MeasuredFix | null;
  filteredFix: FilteredFix | null;
  distanceCounter: DistanceCounter | null;
}

export function createPath(): Path {
  return { position: null, filteredFix: null, distanceCounter: null };
}

/** Returns the distance in meters that `fix` adds. */
export function extendPath(path: Path, fix: MeasuredFix): number {
  if (path.position && fix.measuredAt - path.position.measuredAt > MAX_GAP_MS) {
    Object.assign(path, createPath());
  }
  path.filteredFix = filterPosition(path.filteredFix, fix);
  // The filter's lag would only make a good fix worse.
  path.position = fix.hAccM <= GOOD_H_ACC_M ? fix : path.filteredFix;
  path.distanceCounter ??= createDistanceCounter(path.filteredFix);
  return countDistanceM(path.distanceCounter, path.filteredFix);
}
