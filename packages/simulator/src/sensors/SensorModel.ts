import type { SamplingMode, SensorEvent } from '@hiking/tracker';

import { Random } from '../Random';
import type { TruthSample } from '../scenarios/generateTruth';
import { ActivityModel } from './ActivityModel';
import { BarometerModel } from './BarometerModel';
import { LocationModel } from './LocationModel';
import { NO_NOISE, type SensorNoise } from './SensorNoise';

/** The defaults describe ideal sensors: all present, with no noise and no latency. */
export interface SensorOptions {
  seed?: number;
  noise?: Partial<SensorNoise>;
  hasBarometer?: boolean;
  hasMotionActivity?: boolean;
  /** Time from a change of activity to its event. */
  activityDelayS?: number;
  /** Time from a request for high accuracy to the first fix. */
  gpsWarmUpS?: number;
}

/** Assumed latencies of a phone. They were not measured. */
export const PHONE_LATENCY = { activityDelayS: 10, gpsWarmUpS: 8 } satisfies SensorOptions;

const CONTINUOUS_SAMPLING: SamplingMode = {
  locationAccuracy: 'high',
  needsBackgroundExecution: true,
};

/** Keeps the errors unrelated to a hike that is generated from the same seed. */
const SEED_OFFSET = 0x5e2502;

/** Turns ground truth into the events that a phone delivers. */
export class SensorModel {
  hasBarometer: boolean;
  hasMotionActivity: boolean;
  /** An app in the foreground is never suspended, whatever its sampling mode. */
  isForeground = false;

  private readonly activity: ActivityModel;
  private readonly barometer: BarometerModel;
  private readonly location: LocationModel;

  constructor(options: SensorOptions = {}) {
    const random = new Random((options.seed ?? 0) + SEED_OFFSET);
    const noise = { ...NO_NOISE, ...options.noise };
    this.hasBarometer = options.hasBarometer ?? true;
    this.hasMotionActivity = options.hasMotionActivity ?? true;
    this.activity = new ActivityModel(options.activityDelayS ?? 0);
    this.barometer = new BarometerModel(random, noise);
    this.location = new LocationModel(random, noise, options.gpsWarmUpS ?? 0);
  }

  /**
   * Returns the events of one second. Call it with consecutive samples. While the sampling mode
   * allows suspension, no pressure or tick arrives.
   */
  sampleSensors(truth: TruthSample, samplingMode = CONTINUOUS_SAMPLING): SensorEvent[] {
    const pressure = this.barometer.measurePressure(truth);
    const locationAccuracy = truth.isSilent ? 'off' : samplingMode.locationAccuracy;
    const fix = this.location.measureLocation(truth, locationAccuracy);
    if (!this.hasMotionActivity) this.activity.reset();
    if (truth.isSilent) return [];

    const activityChange = this.hasMotionActivity ? this.activity.detectChange(truth) : null;
    const isRunning = this.isForeground || samplingMode.needsBackgroundExecution;
    const events: SensorEvent[] = [];
    if (activityChange) events.push(activityChange);
    if (isRunning && this.hasBarometer) events.push(pressure);
    if (fix) events.push(fix);
    if (isRunning) events.push({ type: 'tick', t: truth.t });
    return events;
  }
}
