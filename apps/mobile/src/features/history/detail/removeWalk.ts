import {
  addTotals,
  groupSegments,
  subtractTotals,
  ZERO_TOTALS,
  type RecordedFootprint,
  type RecordedPoint,
  type Totals,
} from '@hiking/tracker';

interface Track {
  footprint: RecordedFootprint;
  points: readonly RecordedPoint[];
}

/**
 * Returns `track` as if the walk that begins at `firstPointIndex` had not been recorded, or null
 * when it is the only walk. The other walks keep their totals.
 */
export function removeWalk({ footprint, points }: Track, firstPointIndex: number): Track | null {
  const walks = groupSegments(footprint, points);
  const walk = walks.find((candidate) => candidate.firstPointIndex === firstPointIndex);
  const firstRemoved = points[firstPointIndex];
  if (!walk || !firstRemoved) {
    throw new RangeError(`firstPointIndex must begin a segment group, got ${firstPointIndex}`);
  }
  const keptWalks = walks.filter((candidate) => candidate !== walk);
  if (!keptWalks[0]) return null;

  const laterPoints = points.slice(walk.lastPointIndex + 1);
  const totalsBeforeWalk = firstPointIndex === 0 ? ZERO_TOTALS : firstRemoved.cumulative;
  const totalsAfterWalk = laterPoints[0]?.cumulative ?? footprint;
  const removedSegmentCount =
    (laterPoints[0]?.segmentIndex ?? footprint.segmentCount) - firstRemoved.segmentIndex;

  // In this order, a rounding error cannot make a total negative or smaller than an earlier one.
  function subtractWalk(totals: Totals): Totals {
    return addTotals(totalsBeforeWalk, subtractTotals(totals, totalsAfterWalk));
  }

  const shiftedPoints = laterPoints.map((point, index) => ({
    ...point,
    pointIndex: firstPointIndex + index,
    segmentIndex: point.segmentIndex - removedSegmentCount,
    segmentStartReason: firstPointIndex + index === 0 ? 'footprintStart' : point.segmentStartReason,
    cumulative: subtractWalk(point.cumulative),
  }));
  const keptPoints = [...points.slice(0, firstPointIndex), ...shiftedPoints];

  return {
    points: keptPoints,
    footprint: {
      ...footprint,
      ...subtractWalk(footprint),
      startedAt: keptWalks[0].startedAt,
      endedAt: Math.max(...keptWalks.map(({ endedAt }) => endedAt)),
      peakM: Math.max(...keptWalks.map(({ peakM }) => peakM)),
      pointCount: keptPoints.length,
      segmentCount: footprint.segmentCount - removedSegmentCount,
      usedBarometer: keptPoints.some(({ pressureHPa }) => pressureHPa !== null),
    },
  };
}
