import type { GpsAltitudeFilter } from './gpsAltitudeFilter';
import {
  createCalibratedOffsetCorrection,
  createOffsetCorrection,
  type OffsetCorrection,
} from './offsetCorrection';
import { BAROMETER_TIMEOUT_MS, type PressureFilter } from './pressureFilter';
import { createTemperatureScale, type TemperatureScale } from './temperatureScale';
import { createWeatherHold, type WeatherHold } from './weatherHold';

/**
 * The fused altitude is `relativeAltM + offsetM`. The relative altitude sums the height changes of
 * the current source, so a change of source causes no jump. GPS and calibration move the offset.
 */
export interface AltitudeFusion {
  source: 'barometer' | 'gps' | null;
  relativeAltM: number;
  /** Null until there is any altitude. */
  offsetM: number | null;
  barometer: PressureFilter | null;
  gps: GpsAltitudeFilter | null;
  /** Set while fixes arrive without pressure. `climbM` is what GPS contributed meanwhile. */
  outage: { startedAt: number; climbM: number } | null;
  /** What happened since the last pressure sample, which can be hours old on a resting phone. */
  sincePressure: { motionMs: number; isInterrupted: boolean };
  correction: OffsetCorrection;
  temperatureScale: TemperatureScale;
  weatherHold: WeatherHold;
}

export interface AltitudeChange {
  /** The height change that counts towards ascent and descent. */
  climbM: number;
  /** Initialization restarted: later corrections do not apply to earlier altitudes. */
  isReinitialized: boolean;
  /** The correction of the altitudes recorded since initialization started. */
  correctionM: number;
}

export const NO_ALTITUDE_CHANGE: Readonly<AltitudeChange> = {
  climbM: 0,
  isReinitialized: false,
  correctionM: 0,
};

export function createAltitudeFusion(): AltitudeFusion {
  return {
    source: null,
    relativeAltM: 0,
    offsetM: null,
    barometer: null,
    gps: null,
    outage: null,
    sincePressure: { motionMs: 0, isInterrupted: false },
    correction: createOffsetCorrection(),
    temperatureScale: createTemperatureScale(),
    weatherHold: createWeatherHold(),
  };
}

export function getFusedAltM(fusion: AltitudeFusion): number | null {
  return fusion.offsetM === null ? null : fusion.relativeAltM + fusion.offsetM;
}

/** Returns the barometer's filter if it has a sample near the time `at`. */
export function getLiveBarometer(fusion: AltitudeFusion, at: number): PressureFilter | null {
  const { barometer } = fusion;
  return barometer && Math.abs(at - barometer.measuredAt) <= BAROMETER_TIMEOUT_MS
    ? barometer
    : null;
}

/** Makes the offset approximate again. Returns false when a manual calibration prevents that. */
export function reinitializeOffset(fusion: AltitudeFusion, now: number): boolean {
  fusion.temperatureScale.fit = null;
  if (now < fusion.correction.calibratedUntil) return false;
  fusion.correction = createOffsetCorrection();
  return true;
}

/** After a Pause or a ride, the change to the next sample of each source is no climb. */
export function resumeAltitude(fusion: AltitudeFusion, now: number): AltitudeChange {
  fusion.sincePressure.isInterrupted = true;
  if (fusion.gps) fusion.gps.isInterrupted = true;
  return { ...NO_ALTITUDE_CHANGE, isReinitialized: reinitializeOffset(fusion, now) };
}

export function calibrateAltitude(
  fusion: AltitudeFusion,
  altM: number,
  now: number,
): AltitudeChange {
  const correctionM = fusion.correction.isApproximate ? altM - (getFusedAltM(fusion) ?? 0) : 0;
  fusion.offsetM = altM - fusion.relativeAltM;
  fusion.correction = createCalibratedOffsetCorrection(now);
  fusion.weatherHold.residualM = 0;
  return { climbM: 0, isReinitialized: false, correctionM };
}
