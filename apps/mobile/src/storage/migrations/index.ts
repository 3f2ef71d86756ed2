import { CREATE_TRACKING_TABLES } from './001-tracking';

/** `PRAGMA user_version` counts the applied migrations. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [CREATE_TRACKING_TABLES];
