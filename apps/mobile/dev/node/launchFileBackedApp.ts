import path from 'node:path';

import { DEFAULT_START } from '@hiking/simulator';

import { type AppServices, createAppServices } from '../../src/AppServices';
import { DATABASE_FILE_NAME } from '../../src/platform/database/SqlDatabase';
import { DiagnosticsLog } from '../../src/platform/diagnostics/DiagnosticsLog';
import type { FileSystem } from '../../src/platform/files/FileSystem';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createNodeFileSystem } from './createNodeFileSystem';
import { type FileDatabase, openFileDatabase } from './openFileDatabase';

type FileBackedPlatform = Omit<FakePlatform, 'fileSystem'> & { fileSystem: FileSystem };

export interface FileBackedApp {
  database: FileDatabase;
  platform: FileBackedPlatform;
  services: AppServices;
}

export function getDatabasePath(rootDirectory: string): string {
  return path.join(rootDirectory, 'data', DATABASE_FILE_NAME);
}

/** Starts the app past its first-launch screen, with its database and files in `rootDirectory`. */
export async function launchFileBackedApp(
  rootDirectory: string,
  configurePlatform?: (platform: FileBackedPlatform) => void,
): Promise<FileBackedApp> {
  const fileSystem = createNodeFileSystem(rootDirectory);
  const database = openFileDatabase(getDatabasePath(rootDirectory));
  const platform = { ...createFakePlatform(database), fileSystem };
  platform.diagnostics = new DiagnosticsLog(fileSystem, platform.clock);
  configurePlatform?.(platform);

  const services = createAppServices(platform);
  await services.access.refreshStatus();
  if (services.settings.values.consentShownAt === null) {
    services.settings.updateSettings({ consentShownAt: DEFAULT_START.t });
  }
  return { database, platform, services };
}
