import { generateTruth, insertTicks, type RecordingEvent, type Scenario } from '@hiking/simulator';

import { type AppServices, createAppServices } from '../../src/AppServices';
import type { DeviceAccessStatus } from '../../src/platform/access/DeviceAccess';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { FakeDeviceAccess } from '../fakes/FakeDeviceAccess';
import { FakeClock, FakeDeviceState } from '../fakes/FakeSystemServices';
import { SimulatedHeadingSource } from './SimulatedHeadingSource';
import { SimulatedSensorSource } from './SimulatedSensorSource';
import { SimulatedTeam } from './SimulatedTeam';

interface SimulatedPhoneOptions {
  startMs: number;
  timeZone: string;
  access?: Partial<DeviceAccessStatus>;
}

/** The app's services on `hostPlatform`, with a simulated clock, sensors, permissions and team. */
export class SimulatedPhone {
  readonly deviceState = new FakeDeviceState();
  readonly services: AppServices;

  private readonly clock = new FakeClock();
  private readonly deviceAccess = new FakeDeviceAccess();
  private readonly sensorSource = new SimulatedSensorSource(
    this.clock,
    this.deviceAccess,
    this.deviceState,
  );
  private readonly headingSource = new SimulatedHeadingSource();
  /** Each step delivers the events of one simulated second. */
  private timeline: Iterator<void> | null = null;

  constructor(hostPlatform: PlatformServices, options: SimulatedPhoneOptions) {
    const { clock, deviceAccess, deviceState, headingSource, sensorSource } = this;
    clock.nowMs = options.startMs;
    clock.timeZone = options.timeZone;
    deviceAccess.status = { ...deviceAccess.status, ...options.access };
    const team = new SimulatedTeam();
    this.services = createAppServices({
      ...hostPlatform,
      clock,
      deviceAccess,
      deviceState,
      headingSource,
      sensorSource,
      teamRelay: team.createRelay(hostPlatform.buildConfiguration.relayUrl, deviceState),
    });
    team.followUser(this.services);
  }

  /** The app starts its sensors once the first-launch screen is answered. */
  async skipOnboarding(): Promise<void> {
    await this.services.access.refreshStatus();
    this.services.settings.updateSettings({ consentShownAt: this.clock.nowMs });
  }

  async updateAccess(changes: Partial<DeviceAccessStatus>): Promise<void> {
    this.deviceAccess.status = { ...this.deviceAccess.status, ...changes };
    await this.services.access.refreshStatus();
  }

  loadScenario(scenario: Scenario): void {
    this.timeline = this.playScenario(scenario);
  }

  loadRecording(events: readonly RecordingEvent[]): void {
    this.timeline = this.playRecording(events);
  }

  /** Stops early at the end of the scenario or recording. */
  advanceTime(durationS: number): void {
    for (let elapsedS = 0; elapsedS < durationS && this.timeline; elapsedS++) {
      if (this.timeline.next().done) this.timeline = null;
    }
  }

  private *playScenario(scenario: Scenario): Generator<void> {
    const start = { ...scenario.start, t: this.clock.nowMs };
    for (const sample of generateTruth({ ...scenario, start })) {
      this.clock.nowMs = sample.t;
      this.sensorSource.emitSample(sample);
      this.headingSource.emitSample(sample);
      yield;
    }
  }

  /** Like the replay command, delivers every event, whatever the sampling mode. */
  private *playRecording(events: readonly RecordingEvent[]): Generator<void> {
    for (const event of insertTicks(events)) {
      this.clock.nowMs = event.receivedAt ?? event.t;
      this.services.tracking.processEvents([event]);
      if (event.type === 'tick') yield;
    }
    // A configuration event stores the movement since the last point.
    this.services.tracking.configureTracker({});
  }
}
