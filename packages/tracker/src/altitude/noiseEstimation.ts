import { SECOND_MS } from '../durations';

/** Sensor noise is correlated for a few seconds, so closer samples would understate it. */
const SAMPLE_INTERVAL_MS = 4 * SECOND_MS;
/** A typical phone. */
const INITIAL_NOISE_M = 0.3;
/** Lets the estimate grow again after a period of constant readings. */
const MIN_NOISE_M = 0.1;
/** Averages over about 2 min. */
const NOISE_GAIN = 0.03;
/** A larger deviation is a gust or a flight of stairs, which must not inflate the estimate. */
const MAX_DEVIATION_RATIO = 4;
/** The mean absolute second difference of white noise is this multiple of its deviation. */
const SECOND_DIFFERENCE_RATIO = 1.95;

export interface NoiseEstimation {
  sampledAt: number;
  lastHeightM: number;
  lastChangeM: number;
  /** Standard deviation of the heights. */
  noiseM: number;
}

export function createNoiseEstimation(heightM: number, measuredAt: number): NoiseEstimation {
  return { sampledAt: measuredAt, lastHeightM: heightM, lastChangeM: 0, noiseM: INITIAL_NOISE_M };
}

export function updateNoiseEstimation(
  estimation: NoiseEstimation,
  heightM: number,
  measuredAt: number,
): void {
  const { noiseM } = estimation;
  if (measuredAt - estimation.sampledAt < SAMPLE_INTERVAL_MS) return;

  // The second difference is zero on a steady climb.
  const changeM = heightM - estimation.lastHeightM;
  const deviationM = Math.abs(changeM - estimation.lastChangeM) / SECOND_DIFFERENCE_RATIO;
  const errorM = Math.min(deviationM, MAX_DEVIATION_RATIO * noiseM) - noiseM;
  estimation.sampledAt = measuredAt;
  estimation.lastHeightM = heightM;
  estimation.lastChangeM = changeM;
  estimation.noiseM = Math.max(MIN_NOISE_M, noiseM + NOISE_GAIN * errorM);
}
