import { DEFAULT_START, offsetPosition } from '@hiking/simulator';
import {
  addTotals,
  ZERO_TOTALS,
  type RecordedFootprint,
  type RecordedPoint,
  type SegmentStartReason,
} from '@hiking/tracker';

import type { TestPhone } from './TestPhone';

/** The movement from one point to the next. */
export interface TrackStep {
  eastM?: number;
  northM?: number;
  climbM?: number;
  durationMin?: number;
  /** Starts a segment, so the step adds nothing to the totals. */
  segmentStartReason?: SegmentStartReason;
}

export function repeatStep(count: number, step: TrackStep): TrackStep[] {
  return Array(count).fill(step);
}

function applyStep(point: RecordedPoint, step: TrackStep): RecordedPoint {
  const { eastM = 0, northM = 0, climbM = 0, durationMin = 1, segmentStartReason = null } = step;
  const stepTotals = {
    distanceM: Math.hypot(eastM, northM),
    ascentM: Math.max(0, climbM),
    descentM: Math.max(0, -climbM),
    movingTimeMs: durationMin * 60_000,
    floorsClimbed: 0,
  };
  return {
    ...point,
    ...offsetPosition(point, eastM, northM),
    pointIndex: point.pointIndex + 1,
    t: point.t + stepTotals.movingTimeMs,
    altM: point.altM + climbM,
    segmentIndex: point.segmentIndex + (segmentStartReason ? 1 : 0),
    segmentStartReason,
    cumulative: addTotals(point.cumulative, segmentStartReason ? ZERO_TOTALS : stepTotals),
  };
}

/** Builds a footprint that starts at 09:00 in Innsbruck, without running the tracker. */
export function createTrack(date: string, steps: readonly TrackStep[]) {
  const first: RecordedPoint = {
    ...DEFAULT_START,
    pointIndex: 0,
    t: Date.parse(`${date}T09:00+02:00`),
    hAccM: 5,
    gpsAltM: null,
    pressureHPa: 900,
    speedMps: null,
    mode: 'outdoor',
    floor: null,
    segmentIndex: 0,
    segmentStartReason: 'footprintStart',
    cumulative: ZERO_TOTALS,
  };
  const points = [first];
  for (const step of steps) points.push(applyStep(points.at(-1)!, step));
  const last = points.at(-1)!;
  const footprint: RecordedFootprint = {
    ...last.cumulative,
    date,
    utcOffsetMin: 120,
    startedAt: first.t,
    endedAt: last.t,
    peakM: Math.max(...points.map(({ altM }) => altM)),
    pointCount: points.length,
    segmentCount: last.segmentIndex + 1,
    usedBarometer: true,
  };
  return { footprint, points };
}

export function storeTrack(
  phone: TestPhone,
  date: string,
  steps: readonly TrackStep[] = [{ northM: 100 }],
  name = '',
) {
  const { footprint, points } = createTrack(date, steps);
  const { footprints, storage } = phone.services;
  const id = storage.footprints.saveSummary(footprint);
  for (const point of points) storage.footprints.insertPoint(id, point);
  footprints.renameFootprint(id, name);
  return footprints.findById(id)!;
}

/** Stores one footprint for each of the `dayCount` days before the default start, newest first. */
export function storeEarlierTracks(phone: TestPhone, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => {
    const day = new Date(DEFAULT_START.t - (index + 1) * 86_400_000);
    return storeTrack(phone, day.toISOString().slice(0, 10));
  });
}
