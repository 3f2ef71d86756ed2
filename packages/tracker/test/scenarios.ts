import {
  DEFAULT_START,
  generateTruth,
  offsetPosition,
  SensorModel,
  simulateScenario,
} from '@hiking/simulator';

import { replayEvents } from './replayEvents';

export const walk = (distanceM, options = {}) => ({ type: 'walk', distanceM, ...options });
export const drive = (distanceM, options = {}) => ({ type: 'drive', distanceM, ...options });
export const rest = (durationS, options = {}) => ({ type: 'rest', durationS, ...options });
export const climbStairs = (climbM, options = {}) => ({ type: 'stairs', climbM, ...options });

export const INDOORS = { gpsCondition: 'indoors' };
export const POOR_GPS = { gpsCondition: 'gorge' };
export const NO_MOTION_ACCESS = { hasMotionActivity: false };

/** Returns the time `elapsedS` after the default start of a scenario. */
export function getTime(elapsedS) {
  return DEFAULT_START.t + elapsedS * 1000;
}

export function getElapsedS({ t }) {
  return (t - DEFAULT_START.t) / 1000;
}

export function simulateLegs(legs, options = {}) {
  return simulateScenario({ start: options.start, legs }, options).events;
}

export function replayLegs(legs, options = {}) {
  return replayEvents(simulateLegs(legs, options), options.configuration);
}

/** Replays `legs` on a phone in a pocket, which delivers only what the sampling mode requests. */
export function replayInBackground(legs, options = {}) {
  const sensors = new SensorModel(options);
  const { hasMotionActivity } = sensors;
  const replay = replayEvents([{ type: 'tick', t: getTime(0) }], { hasMotionActivity });
  for (const truth of generateTruth({ legs })) {
    replay.processEvents(sensors.sampleSensors(truth, replay.tracker.getSamplingMode()));
  }
  return replay;
}

/** Inserts each event before the simulated events of the same delivery time. */
export function insertEvents(events, ...insertedEvents) {
  const getDeliveryTime = (event) => event.receivedAt ?? event.t;
  return [...insertedEvents, ...events].sort((a, b) => getDeliveryTime(a) - getDeliveryTime(b));
}

/** Merges the result of `getChanges(elapsedS, event)` into each event of `type`. */
export function modifyEvents(events, type, getChanges) {
  return events.map((event) =>
    event.type === type ? { ...event, ...getChanges(getElapsedS(event), event) } : event,
  );
}

export function thinFixes(events, intervalS) {
  return events.filter(
    (event) => event.type !== 'location' || getElapsedS(event) % intervalS === 0,
  );
}

export function addPressure(events, getOffsetHPa) {
  return modifyEvents(events, 'pressure', (elapsedS, { pressureHPa }) => ({
    pressureHPa: pressureHPa + getOffsetHPa(elapsedS),
  }));
}

export function createActivityEvent(elapsedS, activity, confidence = 'high') {
  return { type: 'activity', t: getTime(elapsedS), activity, confidence };
}

export function createConfigurationEvent(elapsedS, configuration) {
  return { type: 'configuration', t: getTime(elapsedS), configuration };
}

export function createFix(elapsedS, { eastM = 0, northM = 0, ...fields } = {}) {
  return {
    type: 'location',
    t: getTime(elapsedS),
    ...offsetPosition(DEFAULT_START, eastM, northM),
    hAccM: 5,
    gpsAltM: DEFAULT_START.altM,
    vAccM: 5,
    speedMps: null,
    ...fields,
  };
}

/** Returns the snapshot after each event. */
export function collectSnapshots(events, configuration) {
  const replay = replayEvents(events.slice(0, 1), configuration);
  return events.slice(1).map((event) => replay.processEvents([event]).snapshot);
}

export function getSegmentStartReasons(points) {
  return points.map((point) => point.segmentStartReason).filter((reason) => reason !== null);
}
