import { createCoreServices, type CoreServices } from './CoreServices';
import { CompassStore } from './features/compass/CompassStore';
import { HistoryStore } from './features/history/HistoryStore';
import { OfflineMapStore } from './features/offline-maps/OfflineMapStore';
import {
  createNavigationServices,
  type NavigationServices,
} from './features/routes/createNavigationServices';
import { TeamStore } from './features/team/TeamStore';
import { connectSensors } from './features/tracking/connectSensors';
import type { PlatformServices } from './platform/PlatformServices';

/** Every store of the app. They live outside React, because the OS can start the app without UI. */
export interface AppServices extends CoreServices, NavigationServices {
  compass: CompassStore;
  history: HistoryStore;
  offlineMaps: OfflineMapStore;
  team: TeamStore;
}

/** Opens the database and starts recording. Throws when the database cannot be opened. */
export function createAppServices(platform: PlatformServices): AppServices {
  const core = createCoreServices(platform);
  const navigationServices = createNavigationServices(core);
  const compass = new CompassStore();
  const history = new HistoryStore(core);
  const offlineMaps = new OfflineMapStore(core.platform, core.storage.mapRegions);
  const team = new TeamStore(core);
  connectSensors(core);
  return { ...core, ...navigationServices, compass, history, offlineMaps, team };
}
