import { openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { requireIosSensorsModule } from '../../modules/hiking-sensors';
import { createDeviceAccess } from './access/createDeviceAccess';
import { DATABASE_FILE_NAME } from './database/SqlDatabase';
import { DiagnosticsLog } from './diagnostics/DiagnosticsLog';
import { logUncaughtErrors } from './diagnostics/logUncaughtErrors';
import { createDeviceFileSystem } from './files/createDeviceFileSystem';
import { createDeviceHeadingSource } from './heading/createDeviceHeadingSource';
import { createDeviceMapRenderers } from './maps/createDeviceMapRenderers';
import { createDeviceTileServices } from './maps/createDeviceTileServices';
import { createDeviceNotifier } from './notifications/createDeviceNotifier';
import type { PlatformServices } from './PlatformServices';
import { createAndroidSensorSource } from './sensors/createAndroidSensorSource';
import { createIosSensorSource } from './sensors/createIosSensorSource';
import { createDeviceSystemServices } from './system/createDeviceSystemServices';
import { createDeviceTeamRelay } from './team/createDeviceTeamRelay';

const IS_IOS = Platform.OS === 'ios';

/** On Android, app.config.ts disables backups for the whole app. */
function excludeFromIosBackup(directoryUri: string, diagnostics: DiagnosticsLog): void {
  try {
    requireIosSensorsModule().excludeFromBackup(directoryUri);
  } catch (error) {
    // Each launch sets the attribute again.
    diagnostics.logError('excludeFromBackup', error);
  }
}

/** Call it while the bundle loads, because the iOS sensor source defines a background task. */
export function createDeviceServices(): PlatformServices {
  const systemServices = createDeviceSystemServices();
  const fileSystem = createDeviceFileSystem();
  const diagnostics = new DiagnosticsLog(fileSystem, systemServices.clock);
  const notifier = createDeviceNotifier();

  logUncaughtErrors(diagnostics);
  if (IS_IOS) excludeFromIosBackup(fileSystem.dataDirectoryUri, diagnostics);

  return {
    ...systemServices,
    openDatabase: () => openDatabaseSync(DATABASE_FILE_NAME, {}, fileSystem.dataDirectoryUri),
    fileSystem,
    diagnostics,
    sensorSource: IS_IOS ? createIosSensorSource(notifier) : createAndroidSensorSource(notifier),
    deviceAccess: createDeviceAccess(notifier),
    notifier,
    headingSource: createDeviceHeadingSource(),
    mapRenderers: createDeviceMapRenderers(),
    teamRelay: createDeviceTeamRelay(systemServices),
    tiles: createDeviceTileServices(),
  };
}
