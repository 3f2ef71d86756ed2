import { HOUR_MS } from './durations';
import { subtractTotals, ZERO_TOTALS } from './totals';
import type { RecordedFootprint, RecordedPoint, Totals } from './TrackerOutput';

/** Longer than a lunch break, shorter than the time between a morning and an evening walk. */
const GROUP_GAP_MS = 2 * HOUR_MS;

/** A run of segments without a vehicle ride or a long gap. Screens call it a walk. */
export interface SegmentGroup {
  firstPointIndex: number;
  /** Included in the group. */
  lastPointIndex: number;
  startedAt: number;
  endedAt: number;
  peakM: number;
  totals: Totals;
}

type GroupedFootprint = Totals & Pick<RecordedFootprint, 'endedAt' | 'peakM'>;
type GroupedPoint = Pick<
  RecordedPoint,
  'pointIndex' | 't' | 'altM' | 'segmentStartReason' | 'cumulative'
>;

/**
 * Partitions all `points` of `footprint`, in order. The totals of the groups add up to the totals
 * of the footprint: movement after a group's last point belongs to that group.
 */
export function groupSegments(
  footprint: GroupedFootprint,
  points: readonly GroupedPoint[],
): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  let group: SegmentGroup | undefined;
  let totalsBeforeGroup: Totals = ZERO_TOTALS;
  let previousT = 0;

  for (const point of points) {
    if (!group || startsSegmentGroup(point, previousT)) {
      if (group) {
        group.totals = subtractTotals(point.cumulative, totalsBeforeGroup);
        totalsBeforeGroup = point.cumulative;
      }
      group = createGroup(point);
      groups.push(group);
    }
    group.lastPointIndex = point.pointIndex;
    group.endedAt = Math.max(group.endedAt, point.t);
    group.peakM = Math.max(group.peakM, point.altM);
    previousT = point.t;
  }

  if (group) {
    group.totals = subtractTotals(footprint, totalsBeforeGroup);
    group.endedAt = Math.max(group.endedAt, footprint.endedAt);
    // The footprint's peak can lie between two points.
    const highestGroup = groups.reduce((best, next) => (next.peakM > best.peakM ? next : best));
    highestGroup.peakM = Math.max(highestGroup.peakM, footprint.peakM);
  }
  return groups;
}

/** Whether `point`, which follows a point at `previousT`, is the first of a new group. */
export function startsSegmentGroup(
  point: Pick<RecordedPoint, 't' | 'segmentStartReason'>,
  previousT: number,
): boolean {
  return point.segmentStartReason === 'vehicle' || point.t - previousT > GROUP_GAP_MS;
}

function createGroup(firstPoint: GroupedPoint): SegmentGroup {
  return {
    firstPointIndex: firstPoint.pointIndex,
    lastPointIndex: firstPoint.pointIndex,
    startedAt: firstPoint.t,
    endedAt: firstPoint.t,
    peakM: firstPoint.altM,
    totals: ZERO_TOTALS,
  };
}
