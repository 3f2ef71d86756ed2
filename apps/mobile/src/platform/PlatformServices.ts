import type { DeviceAccess } from './access/DeviceAccess';
import type { SqlDatabase } from './database/SqlDatabase';
import type { DiagnosticsLog } from './diagnostics/DiagnosticsLog';
import type { FileSystem } from './files/FileSystem';
import type { HeadingSource } from './heading/HeadingSource';
import type { MapRenderers } from './maps/MapRenderers';
import type { TileServices } from './maps/TileServices';
import type { Notifier } from './notifications/Notifier';
import type { SensorSource } from './sensors/SensorSource';
import type { SystemServices } from './system/SystemServices';
import type { TeamRelay } from './team/TeamRelay';

/** Everything that the app needs from the phone. Each entry point builds one. */
export interface PlatformServices extends SystemServices {
  openDatabase(): SqlDatabase;
  fileSystem: FileSystem;
  diagnostics: DiagnosticsLog;
  sensorSource: SensorSource;
  deviceAccess: DeviceAccess;
  notifier: Notifier;
  headingSource: HeadingSource;
  mapRenderers: MapRenderers;
  tiles: TileServices;
  /** Null when the build has no relay URL. */
  teamRelay: TeamRelay | null;
}
