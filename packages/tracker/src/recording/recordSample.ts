import { MAX_GAP_MS } from '../durations';
import type { UncertainPosition } from '../position/MeasuredFix';
import { addTotals, copyTotals, ZERO_TOTALS } from '../totals';
import type {
  RecordedFootprint,
  RecordedPoint,
  SegmentStartReason,
  Totals,
} from '../TrackerOutput';
import type { EventContext } from '../TrackerState';
import { computeLocalDay, computeUtcOffsetMin } from './localDay';
import { countMovement } from './movementTotals';
import { shouldSavePoint } from './pointSelection';
import { flushFootprint, type Recorder } from './Recorder';
import type { Sample } from './Sample';

/** Adds `sample` to the footprint of its local date, and saves it as a point if it qualifies. */
export function recordSample(context: EventContext, sample: Sample): void {
  const { recorder, configuration } = context.state;
  const { position } = sample;
  const date = selectDate(recorder, sample.t, configuration.timeZone);
  let addedTotals = countMovement(recorder.movementCounter, sample);

  let { footprint } = recorder;
  if (footprint?.date !== date) {
    addedTotals = addTotals(recorder.pendingTotals, addedTotals ?? ZERO_TOTALS);
    recorder.pendingTotals = position ? ZERO_TOTALS : addedTotals;
    if (!position) return;
    footprint = openFootprint(context, date, sample);
  }

  const segmentStartReason = getSegmentStartReason(recorder, footprint, sample.t);
  extendCorrectableRange(recorder, footprint, sample.altM);
  if (addedTotals || sample.altM > footprint.peakM) {
    footprint = addSample(footprint, sample, addedTotals);
    recorder.hasUnsavedChanges = true;
    if (!segmentStartReason) recorder.segmentEndTotals = footprint;
  }
  recorder.footprint = footprint;

  const { lastPoint } = recorder;
  if (!position || (lastPoint && !shouldSavePoint(lastPoint, sample, position))) return;
  if (lastPoint && sample.t <= lastPoint.t && !segmentStartReason) return;
  savePoint(
    context,
    footprint,
    createPoint(recorder, footprint, sample, position, segmentStartReason),
  );
}

function selectDate(recorder: Recorder, t: number, timeZone: string): string {
  if (!recorder.day || t < recorder.day.startT || t >= recorder.day.endT) {
    recorder.day = computeLocalDay(t, timeZone);
    recorder.pendingTotals = ZERO_TOTALS;
  }
  return recorder.day.date;
}

/** Continues the stored footprint of `date`, or creates one. */
function openFootprint(context: EventContext, date: string, sample: Sample): RecordedFootprint {
  const { recorder, configuration } = context.state;
  flushFootprint(recorder, context.outputs);
  const footprint = context.findFootprint(date) ?? {
    ...ZERO_TOTALS,
    date,
    utcOffsetMin: computeUtcOffsetMin(sample.t, configuration.timeZone),
    startedAt: sample.t,
    endedAt: sample.t,
    peakM: sample.altM,
    pointCount: 0,
    segmentCount: 0,
    usedBarometer: false,
  };
  recorder.lastPoint = null;
  recorder.correctableRange = null;
  recorder.segmentEndTotals = footprint;
  return footprint;
}

/** Returns the reason that a point at `t` would start a segment. */
function getSegmentStartReason(
  recorder: Recorder,
  footprint: RecordedFootprint,
  t: number,
): SegmentStartReason | null {
  if (footprint.pointCount === 0) return 'footprintStart';
  const isGap = !recorder.lastPoint || t - recorder.lastPoint.t > MAX_GAP_MS;
  const reason = recorder.segmentStartReason;
  return isGap && (reason === null || reason === 'positionJump') ? 'timeGap' : reason;
}

function extendCorrectableRange(
  recorder: Recorder,
  footprint: RecordedFootprint,
  altM: number,
): void {
  recorder.correctableRange ??= {
    firstPointIndex: footprint.pointCount,
    peakM: altM,
    earlierPeakM: footprint.pointCount > 0 ? footprint.peakM : null,
  };
  recorder.correctableRange.peakM = Math.max(recorder.correctableRange.peakM, altM);
}

function addSample(
  footprint: RecordedFootprint,
  sample: Sample,
  addedTotals: Totals | null,
): RecordedFootprint {
  return {
    ...footprint,
    ...addTotals(footprint, addedTotals ?? ZERO_TOTALS),
    endedAt: addedTotals ? Math.max(footprint.endedAt, sample.t) : footprint.endedAt,
    peakM: Math.max(footprint.peakM, sample.altM),
    usedBarometer: footprint.usedBarometer || sample.isBarometric,
  };
}

function createPoint(
  recorder: Recorder,
  footprint: RecordedFootprint,
  sample: Sample,
  position: UncertainPosition,
  segmentStartReason: SegmentStartReason | null,
): RecordedPoint {
  return {
    pointIndex: footprint.pointCount,
    t: sample.t,
    lat: position.lat,
    lon: position.lon,
    hAccM: position.hAccM,
    altM: sample.altM,
    gpsAltM: sample.gpsAltM,
    pressureHPa: sample.pressureHPa,
    speedMps: sample.speedMps,
    mode: sample.floor === null ? 'outdoor' : 'indoor',
    floor: sample.floor,
    segmentIndex: segmentStartReason ? footprint.segmentCount : footprint.segmentCount - 1,
    segmentStartReason,
    cumulative: copyTotals(recorder.segmentEndTotals),
  };
}

function savePoint(
  context: EventContext,
  footprint: RecordedFootprint,
  point: RecordedPoint,
): void {
  const { recorder } = context.state;
  const { t, lat, lon, hAccM, altM, floor } = point;
  recorder.footprint = {
    ...footprint,
    endedAt: Math.max(footprint.endedAt, t),
    pointCount: point.pointIndex + 1,
    segmentCount: point.segmentIndex + 1,
  };
  recorder.hasUnsavedChanges = false;
  recorder.lastPoint = { t, lat, lon, hAccM, altM, floor };
  recorder.segmentStartReason = null;
  recorder.segmentEndTotals = footprint;
  context.outputs.push({ type: 'pointSaved', point, footprint: recorder.footprint });
}
