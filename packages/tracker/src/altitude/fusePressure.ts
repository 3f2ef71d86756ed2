import { HOUR_MS, MAX_GAP_MS, MINUTE_MS } from '../durations';
import {
  NO_ALTITUDE_CHANGE,
  reinitializeOffset,
  type AltitudeChange,
  type AltitudeFusion,
} from './altitudeFusion';
import { createPressureFilter, filterPressure } from './pressureFilter';
import { absorbWeatherM } from './weatherHold';

/** A resting phone samples the pressure every 15 to 30 min. In a longer gap it may have moved. */
const MAX_RESTING_GAP_MS = HOUR_MS;
/** The first sample after a rest follows the activity event within this time. */
const MAX_WAKE_UP_MS = MINUTE_MS;

/** Moves the relative altitude by the barometric height change. */
export function fusePressure(
  fusion: AltitudeFusion,
  pressureHPa: number,
  measuredAt: number,
  isStandingStill: boolean,
): AltitudeChange {
  const { barometer, outage, source, weatherHold } = fusion;
  const { motionMs, isInterrupted } = fusion.sincePressure;
  fusion.sincePressure = { motionMs: 0, isInterrupted: false };
  fusion.source = 'barometer';
  fusion.outage = null;
  if (!barometer) return startBarometer(fusion, pressureHPa, measuredAt);

  const intervalMs = measuredAt - barometer.measuredAt;
  const isGap = intervalMs > MAX_GAP_MS;
  const isAtRest = motionMs < Math.min(intervalMs / 2, MAX_WAKE_UP_MS);
  const scaledM =
    filterPressure(barometer, pressureHPa, measuredAt, { isStandingStill, isInterrupted }) *
    fusion.temperatureScale.scale;
  // The barometer overrules GPS after a short outage. After a long one, it includes the weather.
  const changeM = isGap && source === 'gps' ? 0 : scaledM - (outage?.climbM ?? 0);

  if (!isAtRest) weatherHold.residualM = 0;
  const weatherM = isAtRest ? absorbWeatherM(weatherHold, changeM, barometer, intervalMs) : 0;
  const climbM = changeM - (weatherM ?? 0);
  fusion.relativeAltM += climbM;
  fusion.correction.uncorrectedClimbM += climbM;

  const isOffsetLost = weatherM === null || (isAtRest ? intervalMs > MAX_RESTING_GAP_MS : isGap);
  return {
    climbM: isGap || isInterrupted ? 0 : climbM,
    isReinitialized: isOffsetLost && reinitializeOffset(fusion, measuredAt),
    correctionM: 0,
  };
}

function startBarometer(
  fusion: AltitudeFusion,
  pressureHPa: number,
  measuredAt: number,
): AltitudeChange {
  fusion.barometer = createPressureFilter(pressureHPa, measuredAt);
  if (fusion.offsetM === null) {
    // The standard atmosphere gives the altitude until a fix arrives.
    fusion.offsetM = fusion.barometer.heightM;
    return { ...NO_ALTITUDE_CHANGE, correctionM: fusion.offsetM };
  }
  const gpsAgeMs = fusion.gps ? measuredAt - fusion.gps.lastMeasurement.measuredAt : 0;
  const isReinitialized = gpsAgeMs > MAX_GAP_MS && reinitializeOffset(fusion, measuredAt);
  return { ...NO_ALTITUDE_CHANGE, isReinitialized };
}
