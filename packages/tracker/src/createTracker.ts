import { getFusedAltM } from './altitude/altitudeFusion';
import { processEvent } from './events/processEvent';
import { selectSamplingMode } from './selectSamplingMode';
import { copyTotals } from './totals';
import type { Tracker, TrackerOptions } from './Tracker';
import type { RecordedFootprint, TrackerOutput } from './TrackerOutput';
import type { TrackerSnapshot } from './TrackerSnapshot';
import { createTrackerState, restoreTrackerState, type TrackerState } from './TrackerState';

export function createTracker(options: TrackerOptions = {}): Tracker {
  const { serializedState } = options;
  const findFootprint = (date: string): RecordedFootprint | null => {
    const footprint = options.findFootprint?.(date);
    return footprint ? copyRecordedFields(footprint) : null;
  };
  const state = serializedState ? restoreTrackerState(serializedState) : createTrackerState();
  return {
    processEvent(event) {
      const outputs: TrackerOutput[] = [];
      processEvent({ state, outputs, findFootprint }, event);
      return outputs;
    },
    getSnapshot: () => createSnapshot(state),
    getSamplingMode: () => selectSamplingMode(state),
    serializeState: () => JSON.stringify(state),
  };
}

/** Keeps the fields that storage adds, such as the user's name for the footprint, out of the state. */
function copyRecordedFields(footprint: RecordedFootprint): RecordedFootprint {
  return {
    ...copyTotals(footprint),
    date: footprint.date,
    utcOffsetMin: footprint.utcOffsetMin,
    startedAt: footprint.startedAt,
    endedAt: footprint.endedAt,
    peakM: footprint.peakM,
    pointCount: footprint.pointCount,
    segmentCount: footprint.segmentCount,
    usedBarometer: footprint.usedBarometer,
  };
}

function createSnapshot(state: TrackerState): TrackerSnapshot {
  const { altitude, configuration, signal, trackingState } = state;
  const hasFloors = configuration.hasBarometer && altitude.source === 'barometer';
  const floorEstimate = hasFloors ? signal.loss?.floorEstimate : null;
  return {
    trackingState,
    altM: getFusedAltM(altitude),
    isAltitudeApproximate: altitude.correction.isApproximate,
    floor: floorEstimate?.floor ?? null,
    indoorClimbM: floorEstimate?.climbM ?? null,
    isGpsWeak: trackingState === 'indoor' && signal.loss?.isOutdoors === true,
    isInVehicle: state.vehicle.isInVehicle,
    lastFix: state.lastFix,
    footprint: state.recorder.footprint,
  };
}
