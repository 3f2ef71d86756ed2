import {
  DEFAULT_START,
  generateTruth,
  SensorModel,
  type Leg,
  type ScenarioStart,
  type SensorOptions,
} from '@hiking/simulator';

import { createFakePlatform, type FakePlatform } from '../dev/fakes/createFakePlatform';
import { openMemoryDatabase } from '../dev/node/openMemoryDatabase';
import { createAppServices, type AppServices } from '../src/AppServices';
import type { DeviceAccessStatus } from '../src/platform/access/DeviceAccess';
import type { SqlDatabase } from '../src/platform/database/SqlDatabase';
import { readFile } from '../src/platform/files/readFile';

export interface TestPhoneOptions {
  /** When true, the first-launch screen has not been answered. */
  isFirstLaunch?: boolean;
  access?: Partial<DeviceAccessStatus>;
  sensors?: SensorOptions;
  start?: Partial<ScenarioStart>;
  database?: SqlDatabase;
  /** Changes the platform before each launch. */
  configurePlatform?: (platform: FakePlatform) => void;
}

/** The app's real services on a fake platform, with real SQLite and a simulated hiker. */
export class TestPhone {
  platform!: FakePlatform;
  services!: AppServices;

  private position: ScenarioStart;
  private sensorModel!: SensorModel;

  constructor(
    readonly database: SqlDatabase,
    private readonly options: TestPhoneOptions,
  ) {
    this.position = { ...DEFAULT_START, ...options.start };
  }

  /** Starts a new process. The database, the files and the time remain from the previous one. */
  async launchApp() {
    const previousPlatform: FakePlatform | undefined = this.platform;
    const platform = createFakePlatform(this.database);
    platform.clock.nowMs = this.position.t;
    if (previousPlatform) {
      Object.assign(platform.clock, previousPlatform.clock);
      platform.fileSystem = previousPlatform.fileSystem;
    }
    platform.deviceAccess.status = { ...platform.deviceAccess.status, ...this.options.access };
    this.options.configurePlatform?.(platform);

    this.sensorModel = new SensorModel(this.options.sensors ?? {});
    this.platform = platform;
    this.services = createAppServices(platform);
    await this.services.access.refreshStatus();
  }

  /** Moves the hiker on from the current position and time. The sensors obey the sampling mode. */
  simulateLegs(...legs: Leg[]) {
    const { clock, sensorSource } = this.platform;
    const start = { ...this.position, t: clock.nowMs + 1000 };
    for (const sample of generateTruth({ start, legs })) {
      sensorSource.emitEvents(this.sensorModel.sampleSensors(sample, sensorSource.samplingMode));
      clock.nowMs = sample.t;
      this.position = { t: sample.t, lat: sample.lat, lon: sample.lon, altM: sample.altM };
    }
  }

  /** Advances the clock with no sensor data, and then delivers one tick. */
  advanceClock(durationMs: number) {
    this.platform.sensorSource.emitEvents([
      { type: 'tick', t: this.platform.clock.nowMs + durationMs },
    ]);
  }

  /** Stored footprints with their points, oldest first. */
  readFootprints() {
    const { footprints } = this.services.storage;
    return footprints
      .listFootprints(10_000)
      .reverse()
      .map((footprint) => ({ ...footprint, points: footprints.listPoints(footprint.id) }));
  }

  /** The file that was shared last. */
  readSharedFile() {
    const { uri, fileType } = this.platform.sharing.sharedFiles.at(-1)!;
    const bytes = readFile(this.platform.fileSystem, uri);
    const name = decodeURIComponent(uri.split('/').at(-1)!);
    return { name, fileType, bytes, text: new TextDecoder().decode(bytes) };
  }

  /** While the disk is full, SQLite reports SQLITE_FULL when it needs a new page. */
  setDiskFull(isFull: boolean) {
    // SQLite raises a limit that is below the current page count to that count.
    this.database.execSync(`PRAGMA max_page_count = ${isFull ? 1 : 1e9}`);
    this.platform.fileSystem.availableBytes = isFull ? 0 : 8e9;
  }
}

export async function startTestPhone(options: TestPhoneOptions = {}) {
  const phone = new TestPhone(options.database ?? (await openMemoryDatabase()), options);
  await phone.launchApp();
  if (!options.isFirstLaunch) {
    phone.services.settings.updateSettings({ consentShownAt: phone.platform.clock.nowMs });
  }
  return phone;
}
