import { CREATE_TRACKING_TABLES } from './001-tracking';
import { CREATE_MAP_REGIONS_TABLE } from './002-map-regions';
import { CREATE_NAVIGATION_TABLES } from './003-navigation';
import { CREATE_STORM_ALERT_TABLE } from './004-storm-alert';

/** `PRAGMA user_version` counts the applied migrations. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  CREATE_TRACKING_TABLES,
  CREATE_MAP_REGIONS_TABLE,
  CREATE_NAVIGATION_TABLES,
  CREATE_STORM_ALERT_TABLE,
];
