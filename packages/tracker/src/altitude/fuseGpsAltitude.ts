import { MAX_GAP_MS, SECOND_MS } from '../durations';
import { isInRange, type NumberRange } from '../ranges';
import type { LocationEvent } from '../TrackerEvent';
import {
  getFusedAltM,
  getLiveBarometer,
  NO_ALTITUDE_CHANGE,
  reinitializeOffset,
  type AltitudeChange,
  type AltitudeFusion,
} from './altitudeFusion';
import {
  createGpsAltitudeFilter,
  filterGpsAltitude,
  type GpsAltitude,
  type GpsAltitudeVerdict,
} from './gpsAltitudeFilter';
import { correctOffset } from './offsetCorrection';
import { updateTemperatureScale } from './temperatureScale';

/** From below the Dead Sea to above an airliner. */
const GPS_ALTITUDE_RANGE_M: NumberRange = { min: -1000, max: 15_000 };
/** Platforms mark an invalid altitude with a `vAccM` that is zero, negative or huge. */
const V_ACC_RANGE_M: NumberRange = { min: 0.01, max: 10_000 };
/** Assumed for receivers that report no vertical accuracy. */
const DEFAULT_V_ACC_M = 20;
/** After a suspension, the first fix can precede the first pressure sample by this time. */
const BAROMETER_START_DELAY_MS = 3 * SECOND_MS;

interface FixContext {
  isAtRest: boolean;
  isIndoors: boolean;
}

/** Returns null when `event` has no valid altitude. */
export function parseGpsAltitude(event: LocationEvent, measuredAt: number): GpsAltitude | null {
  const { gpsAltM } = event;
  const vAccM = event.vAccM ?? DEFAULT_V_ACC_M;
  return gpsAltM !== null &&
    isInRange(gpsAltM, GPS_ALTITUDE_RANGE_M) &&
    isInRange(vAccM, V_ACC_RANGE_M)
    ? { altM: gpsAltM, vAccM, measuredAt }
    : null;
}

/** Corrects the offset of a live barometer. Otherwise GPS moves the relative altitude itself. */
export function fuseGpsAltitude(
  fusion: AltitudeFusion,
  measurement: GpsAltitude,
  { isAtRest, isIndoors }: FixContext,
): AltitudeChange {
  const { measuredAt } = measurement;
  const gps = (fusion.gps ??= createGpsAltitudeFilter(measurement));
  const previousAltM = gps.altM;
  const verdict = filterGpsAltitude(gps, measurement);
  if (verdict === 'rejected') return NO_ALTITUDE_CHANGE;

  const barometer = getLiveBarometer(fusion, measuredAt);
  if (barometer) {
    // Indoors, a fix is still better than the standard atmosphere.
    if (isIndoors && fusion.correction.initializationWeight !== 0) return NO_ALTITUDE_CHANGE;
    if (isAtRest) fusion.temperatureScale.fit = null;
    else rescaleAltitude(fusion, barometer.heightM, measurement);
    return { climbM: 0, isReinitialized: false, correctionM: stepOffset(fusion, measurement) };
  }
  if (!detectBarometerOutage(fusion, measuredAt, isAtRest)) return NO_ALTITUDE_CHANGE;
  return followGpsAltitude(fusion, { ...measurement, altM: gps.altM }, previousAltM, verdict);
}

/** Without a live barometer, moves the relative altitude by the change of the filtered altitude. */
function followGpsAltitude(
  fusion: AltitudeFusion,
  filtered: GpsAltitude,
  previousAltM: number,
  verdict: GpsAltitudeVerdict,
): AltitudeChange {
  const { measuredAt } = filtered;
  const isGap = verdict === 'resumed' || isBarometricAltitudeObsolete(fusion, measuredAt);
  fusion.source = 'gps';
  // The correction of an error moves the offset, so that it also reaches the recorded altitudes.
  const changeM = verdict === 'corrected' ? 0 : filtered.altM - previousAltM;
  const wasInitialized = fusion.correction.initializationWeight === null;
  const isRestarted = (isGap || verdict === 'corrected') && reinitializeOffset(fusion, measuredAt);
  fusion.relativeAltM += changeM;
  if (fusion.outage) fusion.outage.climbM += changeM;
  return {
    climbM: isGap ? 0 : changeM,
    isReinitialized: isRestarted && (isGap || wasInitialized),
    correctionM: stepOffset(fusion, filtered),
  };
}

/** Updates the temperature scale, and applies it to the climb that no fix has corrected yet. */
function rescaleAltitude(fusion: AltitudeFusion, heightM: number, measurement: GpsAltitude): void {
  const previousScale = fusion.temperatureScale.scale;
  fusion.temperatureScale = updateTemperatureScale(fusion.temperatureScale, heightM, measurement);
  const relativeChange = fusion.temperatureScale.scale / previousScale - 1;
  fusion.relativeAltM += relativeChange * fusion.correction.uncorrectedClimbM;
}

function detectBarometerOutage(
  fusion: AltitudeFusion,
  measuredAt: number,
  isAtRest: boolean,
): boolean {
  if (!fusion.barometer || fusion.source === 'gps') return true;
  // Pressure samples are sparse at rest, and a late fix can be older than the last one.
  if (isAtRest || measuredAt < fusion.barometer.measuredAt) return false;
  fusion.outage ??= { startedAt: measuredAt, climbM: 0 };
  return measuredAt - fusion.outage.startedAt >= BAROMETER_START_DELAY_MS;
}

function isBarometricAltitudeObsolete({ source, barometer }: AltitudeFusion, now: number): boolean {
  return source === 'barometer' && now - (barometer?.measuredAt ?? 0) > MAX_GAP_MS;
}

/** Returns the correction of the altitudes that are already recorded. */
function stepOffset(fusion: AltitudeFusion, { altM, vAccM, measuredAt }: GpsAltitude): number {
  const errorM = altM - (getFusedAltM(fusion) ?? 0);
  const step = correctOffset(fusion.correction, errorM, vAccM, measuredAt);
  if (!step) return 0;
  fusion.offsetM = (fusion.offsetM ?? 0) + step.deltaM;
  return step.isInitialization ? step.deltaM : 0;
}
