import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import { DiagnosticsLog } from '../../src/platform/diagnostics/DiagnosticsLog';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { FakeDeviceAccess } from './FakeDeviceAccess';
import { FakeNotifier } from './FakeNotifier';
import { FakeSensorSource } from './FakeSensorSource';
import {
  FakeClock,
  FakeDeviceState,
  FakeFilePicker,
  FakeRandomSource,
  FakeSharing,
} from './FakeSystemServices';
import { MemoryFileSystem } from './MemoryFileSystem';

export interface FakePlatform extends PlatformServices {
  clock: FakeClock;
  deviceState: FakeDeviceState;
  sharing: FakeSharing;
  filePicker: FakeFilePicker;
  fileSystem: MemoryFileSystem;
  sensorSource: FakeSensorSource;
  deviceAccess: FakeDeviceAccess;
  notifier: FakeNotifier;
}

/** A phone in memory. It needs neither React Native nor Node. */
export function createFakePlatform(database: SqlDatabase): FakePlatform {
  const clock = new FakeClock();
  const fileSystem = new MemoryFileSystem();
  return {
    buildConfiguration: { appVersion: 'development', relayUrl: null, tileUrls: null },
    clock,
    deviceState: new FakeDeviceState(),
    random: new FakeRandomSource(),
    sharing: new FakeSharing(),
    filePicker: new FakeFilePicker(),
    openDatabase: () => database,
    fileSystem,
    diagnostics: new DiagnosticsLog(fileSystem, clock),
    sensorSource: new FakeSensorSource(clock),
    deviceAccess: new FakeDeviceAccess(),
    notifier: new FakeNotifier(),
  };
}
