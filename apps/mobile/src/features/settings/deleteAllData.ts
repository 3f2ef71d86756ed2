import { runInAction } from 'mobx';

import type { AppServices } from '../../AppServices';
import type { FileSystem } from '../../platform/files/FileSystem';
import { deleteAllRows, purgeDeletedRows } from '../../storage/eraseDatabase';

/** Exports, backups and copies of imported files are in the cache directory. */
function clearCacheDirectory(fileSystem: FileSystem): void {
  const { cacheDirectoryUri } = fileSystem;
  for (const name of fileSystem.listDirectory(cacheDirectoryUri)) {
    fileSystem.deleteEntry(`${cacheDirectoryUri}/${encodeURIComponent(name)}`);
  }
}

/** Returns the app to its first launch, and leaves no coordinate in any of its files. */
export async function deleteAllData(services: AppServices): Promise<void> {
  const { platform, settings, storage, tracking } = services;

  services.team.leaveRoom();
  services.gpxImport.resetImport();
  services.backup.resetBackup();
  services.restore.resetRestore();
  services.compass.clearTarget();
  await services.offlineMaps.deleteAllRegions();
  deleteAllRows(storage.database);
  runInAction(() => {
    settings.reloadSettings();
    tracking.reloadRecorder();
    services.navigation.reloadNavigation();
    services.routes.reloadRoutes();
    services.waypoints.reloadWaypoints();
  });

  clearCacheDirectory(platform.fileSystem);
  platform.diagnostics.clearEntries();
  purgeDeletedRows(storage.database);
}
