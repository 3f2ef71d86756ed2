import type { ProfileSample } from './geometry/ProfileSample';

/** Both indexes are included. */
export interface PointRange {
  firstPointIndex: number;
  lastPointIndex: number;
}

export type RangeEnd = keyof PointRange;

export function createFullRange(points: readonly unknown[]): PointRange {
  return { firstPointIndex: 0, lastPointIndex: points.length - 1 };
}

/** The moved end stops at the other one. */
export function moveRangeEnd(range: PointRange, end: RangeEnd, pointIndex: number): PointRange {
  const { firstPointIndex, lastPointIndex } = range;
  return end === 'firstPointIndex'
    ? { firstPointIndex: Math.min(pointIndex, lastPointIndex), lastPointIndex }
    : { firstPointIndex, lastPointIndex: Math.max(pointIndex, firstPointIndex) };
}

/** Returns the end that is nearer to `pointIndex` along the x axis. */
export function findNearestRangeEnd(
  range: PointRange,
  samples: readonly ProfileSample[],
  pointIndex: number,
): RangeEnd {
  const getX = (index: number): number => samples[index]?.x ?? 0;
  const middleX = (getX(range.firstPointIndex) + getX(range.lastPointIndex)) / 2;
  return getX(pointIndex) < middleX ? 'firstPointIndex' : 'lastPointIndex';
}
