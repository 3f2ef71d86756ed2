import { PHONE_LATENCY, SensorModel, type SensorNoise, type TruthSample } from '@hiking/simulator';
import type { SamplingMode } from '@hiking/tracker';

import type { DeviceState } from '../../src/platform/system/SystemServices';
import type { FakeDeviceAccess } from '../fakes/FakeDeviceAccess';
import { FakeSensorSource } from '../fakes/FakeSensorSource';
import type { FakeClock } from '../fakes/FakeSystemServices';

/** A good phone on a calm summer day. */
const SENSOR_NOISE: Partial<SensorNoise> = {
  horizontalSigmaM: 3,
  verticalSigmaM: 4,
  speedSigmaMps: 0.15,
  barometerSigmaM: 0.2,
  temperatureScale: 1.03,
  weatherDriftMPerH: 1,
  seaLevelOffsetHPa: 5,
};

const RESTING_PRESSURE_INTERVAL_MS = 10 * 60_000;

/** Delivers what a phone would, given the app's sampling mode, permissions and foreground state. */
export class SimulatedSensorSource extends FakeSensorSource {
  private readonly model = new SensorModel({ ...PHONE_LATENCY, noise: SENSOR_NOISE });

  constructor(
    clock: FakeClock,
    private readonly deviceAccess: FakeDeviceAccess,
    private readonly deviceState: DeviceState,
  ) {
    super(clock);
  }

  /** Call once per simulated second. */
  emitSample(truth: TruthSample): void {
    if (!this.isStarted) return;
    const { hasBarometer, motionPermission } = this.deviceAccess.status;
    this.model.hasBarometer = hasBarometer;
    this.model.hasMotionActivity = motionPermission === 'granted';
    this.model.isForeground = this.deviceState.isForeground;
    this.emitEvents(this.model.sampleSensors(truth, this.getPermittedSamplingMode(truth.t)));
  }

  private getPermittedSamplingMode(nowMs: number): SamplingMode {
    const { locationPermission, isLocationPrecise, areLocationServicesEnabled } =
      this.deviceAccess.status;
    const hasPermission =
      locationPermission === 'always' ||
      (locationPermission === 'whenInUse' && this.deviceState.isForeground);
    if (!hasPermission || !areLocationServicesEnabled) {
      return { locationAccuracy: 'off', needsBackgroundExecution: false };
    }

    const { locationAccuracy, needsBackgroundExecution } = this.samplingMode;
    const isPressureDue =
      this.isRestingPressureEnabled && nowMs % RESTING_PRESSURE_INTERVAL_MS < 1000;
    return {
      locationAccuracy:
        locationAccuracy === 'high' && !isLocationPrecise ? 'low' : locationAccuracy,
      needsBackgroundExecution: needsBackgroundExecution || isPressureDue,
    };
  }
}
