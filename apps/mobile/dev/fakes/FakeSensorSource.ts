import type { SamplingMode } from '@hiking/tracker';

import type {
  RecordingStatus,
  SensorSource,
  SensorSourceEvent,
} from '../../src/platform/sensors/SensorSource';
import type { FakeClock } from './FakeSystemServices';

/** Delivers the events that it is given, and records what the app requests. */
export class FakeSensorSource implements SensorSource {
  samplingMode: SamplingMode = { locationAccuracy: 'off', needsBackgroundExecution: false };
  recordingStatus: RecordingStatus | null = null;
  isRestingPressureEnabled = false;

  private onEvents: ((events: readonly SensorSourceEvent[]) => void) | null = null;

  constructor(private readonly clock: FakeClock) {}

  get isStarted(): boolean {
    return this.onEvents !== null;
  }

  /** Delivers the events one at a time, and sets the clock to the delivery time of each. */
  emitEvents(events: Iterable<SensorSourceEvent>): void {
    for (const event of events) {
      this.clock.nowMs = event.receivedAt ?? event.t;
      this.onEvents?.([event]);
    }
  }

  start(onEvents: (events: readonly SensorSourceEvent[]) => void): void {
    this.onEvents = onEvents;
  }

  stop(): void {
    this.onEvents = null;
  }

  setSamplingMode(samplingMode: SamplingMode): void {
    this.samplingMode = samplingMode;
  }

  setRecordingStatus(status: RecordingStatus): void {
    this.recordingStatus = status;
  }

  setRestingPressureSampling(isEnabled: boolean): void {
    this.isRestingPressureEnabled = isEnabled;
  }
}
