import type { LocationEvent, SamplingMode } from '@hiking/tracker';

import { offsetPosition } from '../offsetPosition';
import type { Random } from '../Random';
import type { TruthSample } from '../scenarios/generateTruth';
import { GaussMarkovProcess } from './GaussMarkovProcess';
import type { SensorNoise } from './SensorNoise';

const ACCURACY_CORRELATION_S = 60;
/** In the hike recordings, most `hAccM` values lie within a factor of 1.4 of their median. */
const H_ACC_LOG_SIGMA = 0.2;
const MIN_V_ACC_M = 3;
const ACCURATE_V_ACC_M = 10;
const MAX_V_ACC_M = 16;
/** A phone at rest reports a speed of exactly 0 in most fixes. */
const NONZERO_SPEED_AT_REST_PROBABILITY = 0.05;

// No recording covers a gorge or low-accuracy sampling, so these four values are assumptions.
const GORGE_ERROR_FACTOR = 5;
const GORGE_H_ACC_RANGE_M = [60, 90] as const;
const COARSE_FIX_INTERVAL_MS = 120_000;
const COARSE_FIX_H_ACC_M = 1000;

function interpolate(min: number, max: number, fraction: number): number {
  return min + (max - min) * fraction;
}

/** Logistic approximation of the standard normal distribution function. */
function computeQuantile(value: number): number {
  return 1 / (1 + Math.exp(-1.5976 * value - 0.070566 * value ** 3));
}

export class LocationModel {
  private readonly eastError: GaussMarkovProcess;
  private readonly northError: GaussMarkovProcess;
  private readonly verticalError: GaussMarkovProcess;
  private readonly accuracyDeviation: GaussMarkovProcess;
  private highAccuracySince: number | null = null;
  private lastFixAt = -Infinity;

  constructor(
    private readonly random: Random,
    private readonly noise: SensorNoise,
    private readonly warmUpS: number,
  ) {
    this.eastError = new GaussMarkovProcess(random, noise.horizontalCorrelationS);
    this.northError = new GaussMarkovProcess(random, noise.horizontalCorrelationS);
    this.verticalError = new GaussMarkovProcess(random, noise.verticalCorrelationS);
    this.accuracyDeviation = new GaussMarkovProcess(random, ACCURACY_CORRELATION_S);
  }

  /** Call once per second. Returns null when the phone delivers no fix. */
  measureLocation(
    truth: TruthSample,
    accuracy: SamplingMode['locationAccuracy'],
  ): LocationEvent | null {
    // Both are drawn every second, so that the errors do not depend on the sampling mode.
    const satelliteFix = this.drawSatelliteFix(truth);
    const coarseErrorAngle = this.random.drawUniform(0, 2 * Math.PI);

    this.highAccuracySince = accuracy === 'high' ? (this.highAccuracySince ?? truth.t) : null;
    const isWarm = truth.t - (this.highAccuracySince ?? Infinity) >= this.warmUpS * 1000;
    if (isWarm && truth.gpsCondition !== 'indoors') {
      this.lastFixAt = truth.t;
      return satelliteFix;
    }
    if (accuracy === 'low' && truth.t - this.lastFixAt >= COARSE_FIX_INTERVAL_MS) {
      this.lastFixAt = truth.t;
      return createCoarseFix(truth, coarseErrorAngle);
    }
    return null;
  }

  private drawSatelliteFix(truth: TruthSample): LocationEvent {
    const { noise } = this;
    const isGorge = truth.gpsCondition === 'gorge';
    const errorFactor = isGorge ? GORGE_ERROR_FACTOR : 1;
    const { lat, lon } = offsetPosition(
      truth,
      errorFactor * noise.horizontalSigmaM * this.eastError.drawNext(),
      errorFactor * noise.horizontalSigmaM * this.northError.drawNext(),
    );
    const deviation = this.accuracyDeviation.drawNext();
    const quantile = computeQuantile(deviation);
    return {
      type: 'location',
      t: truth.t,
      lat,
      lon,
      hAccM: isGorge ? interpolate(...GORGE_H_ACC_RANGE_M, quantile) : this.computeHAccM(deviation),
      gpsAltM: truth.altM + errorFactor * noise.verticalSigmaM * this.verticalError.drawNext(),
      vAccM: errorFactor * this.computeVAccM(quantile),
      speedMps: this.drawSpeedMps(truth),
    };
  }

  private computeHAccM(deviation: number): number {
    const { horizontalSigmaM, reportedHAccM } = this.noise;
    return reportedHAccM * (horizontalSigmaM > 0 ? Math.exp(H_ACC_LOG_SIGMA * deviation) : 1);
  }

  private computeVAccM(quantile: number): number {
    const { accurateAltitudeFraction: fraction, verticalSigmaM } = this.noise;
    if (quantile > fraction) {
      return interpolate(ACCURATE_V_ACC_M, MAX_V_ACC_M, (quantile - fraction) / (1 - fraction));
    }
    const bestVAccM = Math.min(ACCURATE_V_ACC_M, Math.max(MIN_V_ACC_M, verticalSigmaM));
    // Where accurate fixes are rare, they report just under the limit.
    return interpolate(ACCURATE_V_ACC_M, bestVAccM, fraction);
  }

  private drawSpeedMps(truth: TruthSample): number {
    const errorMps = this.noise.speedSigmaMps * this.random.drawNormal();
    const isNonzeroAtRest = this.random.drawBoolean(NONZERO_SPEED_AT_REST_PROBABILITY);
    return truth.speedMps > 0 || isNonzeroAtRest ? Math.abs(truth.speedMps + errorMps) : 0;
  }
}

/** A position from cell towers, which has no altitude or speed. */
function createCoarseFix(truth: TruthSample, errorAngle: number): LocationEvent {
  const errorM = COARSE_FIX_H_ACC_M / 2;
  return {
    type: 'location',
    t: truth.t,
    ...offsetPosition(truth, errorM * Math.sin(errorAngle), errorM * Math.cos(errorAngle)),
    hAccM: COARSE_FIX_H_ACC_M,
    gpsAltM: null,
    vAccM: null,
    speedMps: null,
  };
}
