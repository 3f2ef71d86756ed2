import { createCoreServices, type CoreServices } from './CoreServices';
import { connectSensors } from './features/tracking/connectSensors';
import type { PlatformServices } from './platform/PlatformServices';

/** Every store of the app. They live outside React, because the OS can start the app without UI. */
export interface AppServices extends CoreServices {}

/** Opens the database and starts recording. Throws when the database cannot be opened. */
export function createAppServices(platform: PlatformServices): AppServices {
  const core = createCoreServices(platform);
  connectSensors(core);
  return { ...core };
}
