import { Random } from '../Random';

export interface SensorNoise {
  /** Standard deviation of the position error on each axis, under open sky. */
  horizontalSigmaM: number;
  horizontalCorrelationS: number;
  /** Median of the reported `hAccM` under open sky. */
  reportedHAccM: number;
  verticalSigmaM: number;
  verticalCorrelationS: number;
  /** Fraction of the open-sky fixes that report `vAccM <= 10`. */
  accurateAltitudeFraction: number;
  speedSigmaMps: number;
  barometerSigmaM: number;
  barometerCorrelationS: number;
  /** True height change divided by the standard-atmosphere height change. */
  temperatureScale: number;
  /** Initial rate at which the weather moves the pressure altitude. */
  weatherDriftMPerH: number;
  /** Sea-level pressure minus 1013.25 hPa. */
  seaLevelOffsetHPa: number;
}

export const NO_NOISE: SensorNoise = {
  horizontalSigmaM: 0,
  horizontalCorrelationS: 100,
  reportedHAccM: 5,
  verticalSigmaM: 0,
  verticalCorrelationS: 120,
  accurateAltitudeFraction: 1,
  speedSigmaMps: 0,
  barometerSigmaM: 0,
  barometerCorrelationS: 0,
  temperatureScale: 1,
  weatherDriftMPerH: 0,
  seaLevelOffsetHPa: 0,
};

/** Keeps these draws unrelated to a hike that is generated from the same seed. */
const SEED_OFFSET = 0x4e015e;

/** Draws one device on one day from the measured ranges in docs/development.md. */
export function drawRealisticNoise(seed: number): SensorNoise {
  const random = new Random(seed + SEED_OFFSET);
  const horizontalSigmaM = random.drawUniform(2, 7);
  const hasMountainSky = random.drawBoolean(0.5);
  const hasWristNoise = random.drawBoolean(0.2);
  return {
    horizontalSigmaM,
    horizontalCorrelationS: random.drawUniform(80, 150),
    reportedHAccM: Math.max(4, horizontalSigmaM * random.drawUniform(1, 1.6)),
    verticalSigmaM: random.drawUniform(3, 9),
    verticalCorrelationS: random.drawUniform(60, 240),
    accurateAltitudeFraction: hasMountainSky
      ? random.drawUniform(0.01, 0.14)
      : random.drawUniform(0.14, 1),
    speedSigmaMps: random.drawUniform(0.1, 0.5),
    barometerSigmaM: hasWristNoise ? random.drawUniform(0.5, 1.5) : random.drawUniform(0.15, 0.5),
    barometerCorrelationS: random.drawUniform(0, 3),
    temperatureScale: random.drawUniform(0.97, 1.09),
    weatherDriftMPerH: random.drawUniform(-6, 6),
    seaLevelOffsetHPa: random.drawUniform(-15, 15),
  };
}
