import type { SqlDatabase } from '../platform/database/SqlDatabase';
import type { RandomSource } from '../platform/system/SystemServices';
import { FootprintRepository } from './FootprintRepository';
import { prepareDatabase } from './prepareDatabase';
import { SettingsRepository } from './SettingsRepository';
import { TrackerStateRepository } from './TrackerStateRepository';

/** The repositories, which share one connection. */
export interface Storage {
  database: SqlDatabase;
  footprints: FootprintRepository;
  settings: SettingsRepository;
  trackerState: TrackerStateRepository;
}

export function openStorage(database: SqlDatabase, random: RandomSource): Storage {
  prepareDatabase(database);
  return {
    database,
    footprints: new FootprintRepository(database, random),
    settings: new SettingsRepository(database),
    trackerState: new TrackerStateRepository(database),
  };
}
