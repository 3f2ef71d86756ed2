import { getFusedAltM } from './altitude/altitudeFusion';
import { processEvent } from './events/processEvent';
import { selectSamplingMode } from './selectSamplingMode';
import type { Tracker, TrackerOptions } from './Tracker';
import type { TrackerOutput } from './TrackerOutput';
import type { TrackerSnapshot } from './TrackerSnapshot';
import { createTrackerState, restoreTrackerState, type TrackerState } from './TrackerState';

export function createTracker(options: TrackerOptions = {}): Tracker {
  const { serializedState, findFootprint = () => null } = options;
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
