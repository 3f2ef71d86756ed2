import type { PressureEvent } from '@hiking/tracker';

import type { Random } from '../Random';
import type { TruthSample } from '../scenarios/generateTruth';
import { GaussMarkovProcess } from './GaussMarkovProcess';
import type { SensorNoise } from './SensorNoise';

const STANDARD_SEA_LEVEL_PRESSURE_HPA = 1013.25;

/** With this period, a drift of 6 m/h reaches 92 m in a day and spans 183 m in a week. */
const WEATHER_PERIOD_H = 96;

/** The barometric formula of the International Standard Atmosphere. */
function computePressureHPa(altM: number, seaLevelPressureHPa: number): number {
  return seaLevelPressureHPa * (1 - altM / 44_330.77) ** 5.25588;
}

export class BarometerModel {
  private readonly error: GaussMarkovProcess;
  private origin: TruthSample | null = null;

  constructor(
    random: Random,
    private readonly noise: SensorNoise,
  ) {
    this.error = new GaussMarkovProcess(random, noise.barometerCorrelationS);
  }

  measurePressure(truth: TruthSample): PressureEvent {
    const { noise } = this;
    this.origin ??= truth;
    const elapsedH = (truth.t - this.origin.t) / 3_600_000;
    const radiansPerH = (2 * Math.PI) / WEATHER_PERIOD_H;
    const pressureAltM =
      this.origin.altM +
      (truth.altM - this.origin.altM) / noise.temperatureScale +
      (noise.weatherDriftMPerH / radiansPerH) * Math.sin(radiansPerH * elapsedH) +
      noise.barometerSigmaM * this.error.drawNext();
    const seaLevelPressureHPa = STANDARD_SEA_LEVEL_PRESSURE_HPA + noise.seaLevelOffsetHPa;
    return {
      type: 'pressure',
      t: truth.t,
      pressureHPa: computePressureHPa(pressureAltM, seaLevelPressureHPa),
    };
  }
}
