import { ZERO_TOTALS } from '../totals';
import type {
  RecordedFootprint,
  SegmentStartReason,
  Totals,
  TrackerOutput,
} from '../TrackerOutput';
import type { LocalDay } from './localDay';
import { createMovementCounter, type MovementCounter } from './movementTotals';
import type { LastPoint } from './pointSelection';

/** The part of the footprint that was recorded since the altitude's initialization started. */
interface CorrectableRange {
  firstPointIndex: number;
  peakM: number;
  /** The peak before the range, or null when the range starts the footprint. */
  earlierPeakM: number | null;
}

export interface Recorder {
  day: LocalDay | null;
  /** Replaced on each change, so outputs and snapshots can share it. */
  footprint: RecordedFootprint | null;
  hasUnsavedChanges: boolean;
  lastPoint: LastPoint | null;
  /** Why the next point starts a segment. */
  segmentStartReason: SegmentStartReason | null;
  /** The totals at the end of the current segment. Later movement belongs to the next segment. */
  segmentEndTotals: Totals;
  /** The movement of `day` before its first point, such as a climb during GPS warm-up. */
  pendingTotals: Totals;
  movementCounter: MovementCounter;
  correctableRange: CorrectableRange | null;
}

export function createRecorder(): Recorder {
  return {
    day: null,
    footprint: null,
    hasUnsavedChanges: false,
    lastPoint: null,
    segmentStartReason: null,
    segmentEndTotals: ZERO_TOTALS,
    pendingTotals: ZERO_TOTALS,
    movementCounter: createMovementCounter(),
    correctableRange: null,
  };
}

export function endSegment(recorder: Recorder, reason: SegmentStartReason): void {
  // The first reason stands, but a vehicle outranks it, because it also ends the segment group.
  if (!recorder.segmentStartReason || reason === 'vehicle') recorder.segmentStartReason = reason;
  recorder.movementCounter = createMovementCounter();
}

export function flushFootprint(recorder: Recorder, outputs: TrackerOutput[]): void {
  if (!recorder.footprint || !recorder.hasUnsavedChanges) return;
  recorder.hasUnsavedChanges = false;
  outputs.push({ type: 'footprintUpdated', footprint: recorder.footprint });
}

/** Shifts the points and the peak that were recorded with an offset that was wrong by `deltaM`. */
export function correctRecordedAltitudes(
  recorder: Recorder,
  deltaM: number,
  outputs: TrackerOutput[],
): void {
  const { correctableRange: range, lastPoint } = recorder;
  if (!recorder.footprint || !range) return;

  range.peakM += deltaM;
  const peakM = Math.max(range.peakM, range.earlierPeakM ?? -Infinity);
  const footprint = { ...recorder.footprint, peakM };
  recorder.footprint = footprint;
  const { firstPointIndex } = range;
  const hasPoints = lastPoint !== null && firstPointIndex < footprint.pointCount;
  recorder.hasUnsavedChanges = !hasPoints;
  if (hasPoints) {
    lastPoint.altM += deltaM;
    outputs.push({ type: 'altitudeCorrected', footprint, firstPointIndex, deltaM });
  }
}
