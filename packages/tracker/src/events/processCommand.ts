import { calibrateAltitude } from '../altitude/altitudeFusion';
import { calibrateFloor } from '../indoor/floors';
import { isSelfPropelled } from '../motion/motionDetection';
import { createSpeedEstimation } from '../motion/speedEstimation';
import { createVehicleDetection } from '../motion/vehicleDetection';
import { createRecorder } from '../recording/Recorder';
import type { SensorEvent, TrackerConfiguration, TrackerEvent } from '../TrackerEvent';
import type { EventContext, TrackerState } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';

/** Applies an event that comes from the user or the app, not from a sensor. */
export function processCommand(
  context: EventContext,
  event: Exclude<TrackerEvent, SensorEvent>,
): void {
  const { state } = context;
  switch (event.type) {
    case 'start':
      return startLogging(state);
    case 'pause':
      state.trackingState = 'paused';
      return;
    case 'resume':
      return resumeTracking(state);
    case 'calibration':
      return applyCalibration(context, event.altM);
    case 'floorCalibration':
      return applyFloorCalibration(context, event.floor);
    case 'footprintDeleted':
      return discardFootprint(context, event.date);
    case 'configuration':
      return applyConfiguration(state, event.configuration);
  }
}

function startLogging(state: TrackerState): void {
  if (state.trackingState === 'paused') state.trackingState = 'resting';
  if (!isSelfPropelled(state.activity)) state.activity = 'unknown';
  state.vehicle = createVehicleDetection();
  state.lastMotionAt = state.clock.now;
}

function resumeTracking(state: TrackerState): void {
  if (state.trackingState !== 'paused') return;
  state.trackingState = 'resting';
  if (state.activity !== 'automotive') state.vehicle = createVehicleDetection();
  state.speed = createSpeedEstimation();
  // Without activity data, the tap is the best evidence that the user moves on.
  state.lastMotionAt = state.activity === 'unknown' ? state.clock.now : null;
}

function applyCalibration(context: EventContext, altM: number): void {
  const { altitude, clock } = context.state;
  applyAltitudeChange(context, calibrateAltitude(altitude, altM, clock.now));
  const sensorAltM = altitude.source === 'gps' ? altitude.gps?.altM : altitude.barometer?.heightM;
  context.outputs.push({
    type: 'altitudeCalibrated',
    manualAltOffsetM: altM - (sensorAltM ?? altM),
  });
}

function applyFloorCalibration({ state, outputs }: EventContext, floor: number): void {
  const estimate = state.signal.loss?.floorEstimate;
  if (!estimate) return;
  const floorHeightM = calibrateFloor(estimate, floor, state.configuration.floorHeightM);
  if (floorHeightM === null) return;
  state.configuration = { ...state.configuration, floorHeightM };
  outputs.push({ type: 'floorHeightCalibrated', floorHeightM });
}

function discardFootprint({ state, findFootprint }: EventContext, date: string): void {
  if (state.recorder.footprint?.date !== date) return;
  const { lastPoint, segmentStartReason } = state.recorder;
  const storedFootprint = findFootprint(date);
  // The start of a deleted segment group is restated, so that later points do not join an earlier one.
  const isLastGroupDeleted = storedFootprint && lastPoint && storedFootprint.endedAt < lastPoint.t;
  state.recorder = {
    ...createRecorder(),
    segmentStartReason: isLastGroupDeleted ? 'vehicle' : segmentStartReason,
  };
  state.sampleBuffer = [];
}

function applyConfiguration(state: TrackerState, changes: Partial<TrackerConfiguration>): void {
  const previous = state.configuration;
  const configuration = { ...previous, ...changes };
  state.configuration = configuration;
  if (configuration.timeZone !== previous.timeZone) state.recorder.day = null;
  if (!configuration.hasMotionActivity) state.activity = 'unknown';
}
