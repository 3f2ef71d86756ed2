import { createCoreServices, type CoreServices } from './CoreServices';
import { BackupStore } from './features/backup/BackupStore';
import { RestoreStore } from './features/backup/RestoreStore';
import { CompassStore } from './features/compass/CompassStore';
import { HistoryStore } from './features/history/HistoryStore';
import { OfflineMapStore } from './features/offline-maps/OfflineMapStore';
import {
  createNavigationServices,
  type NavigationServices,
} from './features/routes/createNavigationServices';
import { DaylightStore } from './features/safety/daylight/DaylightStore';
import { StormAlertStore } from './features/safety/storm/StormAlertStore';
import { TeamStore } from './features/team/TeamStore';
import { connectSensors } from './features/tracking/connectSensors';
import type { PlatformServices } from './platform/PlatformServices';

/** Every store of the app. They live outside React, because the OS can start the app without UI. */
export interface AppServices extends CoreServices, NavigationServices {
  backup: BackupStore;
  compass: CompassStore;
  daylight: DaylightStore;
  history: HistoryStore;
  offlineMaps: OfflineMapStore;
  restore: RestoreStore;
  stormAlert: StormAlertStore;
  team: TeamStore;
}

/** Opens the database and starts recording. Throws when the database cannot be opened. */
export function createAppServices(platform: PlatformServices): AppServices {
  const core = createCoreServices(platform);
  const navigationServices = createNavigationServices(core);
  const services = {
    ...core,
    ...navigationServices,
    backup: new BackupStore(core),
    compass: new CompassStore(),
    daylight: new DaylightStore(core, navigationServices.navigation),
    history: new HistoryStore(core),
    offlineMaps: new OfflineMapStore(core.platform, core.storage.mapRegions),
    restore: new RestoreStore({ ...core, ...navigationServices }),
    stormAlert: new StormAlertStore(core),
    team: new TeamStore(core),
  };
  connectSensors(core);
  return services;
}
