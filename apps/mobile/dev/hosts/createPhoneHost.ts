import { openDatabaseSync } from 'expo-sqlite';

import { createDeviceServices } from '../../src/platform/createDeviceServices';
import { DATABASE_FILE_NAME } from '../../src/platform/database/SqlDatabase';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { DevHost } from './DevHost';

/** The phone's own services. Simulated hikes go to a separate directory, apart from real ones. */
export function createPhoneHost(): DevHost {
  const deviceServices = createDeviceServices();
  const { fileSystem, random } = deviceServices;
  const previewDirectoryUri = `${fileSystem.dataDirectoryUri}/preview`;
  fileSystem.deleteEntry(previewDirectoryUri);

  return {
    launchParameters: {},
    createPlatform: (): PlatformServices => {
      const dataDirectoryUri = `${previewDirectoryUri}/${random.createUuid()}`;
      fileSystem.createDirectory(dataDirectoryUri);
      return {
        ...deviceServices,
        fileSystem: { ...fileSystem, dataDirectoryUri },
        openDatabase: () => openDatabaseSync(DATABASE_FILE_NAME, {}, dataDirectoryUri),
      };
    },
  };
}
