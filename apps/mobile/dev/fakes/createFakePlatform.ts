import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import { DiagnosticsLog } from '../../src/platform/diagnostics/DiagnosticsLog';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createFakeTileServices } from './createFakeTileServices';
import { FakeDeviceAccess } from './FakeDeviceAccess';
import { FakeHeadingSource } from './FakeHeadingSource';
import { FakeNotifier } from './FakeNotifier';
import { FakeSensorSource } from './FakeSensorSource';
import {
  FakeClock,
  FakeDeviceState,
  FakeFilePicker,
  FakeRandomSource,
  FakeSharing,
} from './FakeSystemServices';
import { FakeTeamHub } from './FakeTeamHub';
import { FakeTeamRelay } from './FakeTeamRelay';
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
  headingSource: FakeHeadingSource;
}

/** A phone in memory. It needs neither React Native nor Node. */
export function createFakePlatform(database: SqlDatabase): FakePlatform {
  const clock = new FakeClock();
  const deviceState = new FakeDeviceState();
  const fileSystem = new MemoryFileSystem();
  return {
    buildConfiguration: { appVersion: 'development', relayUrl: null, tileUrls: null },
    clock,
    deviceState,
    random: new FakeRandomSource(),
    sharing: new FakeSharing(),
    filePicker: new FakeFilePicker(),
    openDatabase: () => database,
    fileSystem,
    diagnostics: new DiagnosticsLog(fileSystem, clock),
    sensorSource: new FakeSensorSource(clock),
    deviceAccess: new FakeDeviceAccess(),
    notifier: new FakeNotifier(),
    headingSource: new FakeHeadingSource(),
    mapRenderers: { StandardMap: null, StyledMap: null },
    tiles: createFakeTileServices(),
    teamRelay: new FakeTeamRelay(new FakeTeamHub(), deviceState),
  };
}
