import type { SqlDatabase } from '../platform/database/SqlDatabase';
import type { RandomSource } from '../platform/system/SystemServices';
import { FootprintRepository } from './FootprintRepository';
import { HistoryRepository } from './HistoryRepository';
import { JsonStateRepository } from './JsonStateRepository';
import { MapRegionRepository } from './MapRegionRepository';
import { NavigationRepository } from './NavigationRepository';
import { prepareDatabase } from './prepareDatabase';
import { RestoreStaging } from './RestoreStaging';
import { RouteRepository } from './RouteRepository';
import { SettingsRepository } from './SettingsRepository';
import { WaypointRepository } from './WaypointRepository';

/** The repositories, which share one connection. */
export interface Storage {
  database: SqlDatabase;
  footprints: FootprintRepository;
  history: HistoryRepository;
  mapRegions: MapRegionRepository;
  navigation: NavigationRepository;
  restoreStaging: RestoreStaging;
  routes: RouteRepository;
  waypoints: WaypointRepository;
  settings: SettingsRepository;
  stormAlertState: JsonStateRepository;
  trackerState: JsonStateRepository;
}

export function openStorage(database: SqlDatabase, random: RandomSource): Storage {
  prepareDatabase(database);
  return {
    database,
    footprints: new FootprintRepository(database, random),
    history: new HistoryRepository(database),
    mapRegions: new MapRegionRepository(database),
    navigation: new NavigationRepository(database),
    restoreStaging: new RestoreStaging(database),
    routes: new RouteRepository(database),
    waypoints: new WaypointRepository(database),
    settings: new SettingsRepository(database),
    stormAlertState: new JsonStateRepository(database, 'stormAlertState'),
    trackerState: new JsonStateRepository(database, 'trackerState'),
  };
}
