import type { ReactElement } from 'react';

import { AppRoot } from './AppRoot';
import { createAppServices } from './AppServices';
import { StartupErrorScreen } from './features/shell/StartupErrorScreen';
import type { PlatformServices } from './platform/PlatformServices';
import { classifyStorageError } from './storage/StorageFailure';

/** Starts recording at once, and returns the element to render if the OS shows the app. */
export function startApp(platform: PlatformServices): ReactElement {
  try {
    return <AppRoot services={createAppServices(platform)} />;
  } catch (error) {
    platform.diagnostics.logError('startApp', error);
    return <StartupErrorScreen failure={classifyStorageError(error)} platform={platform} />;
  }
}
