import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import type { DevHost } from './hosts/DevHost';
import { loadCanvasKit } from './hosts/loadWebAssembly';

async function createHost(): Promise<DevHost> {
  if (Platform.OS === 'web') {
    // Skia reads the global CanvasKit when it is imported, so the app is imported afterwards.
    await loadCanvasKit();
    const { createBrowserHost } = await import('./hosts/createBrowserHost');
    return createBrowserHost();
  } else {
    const { createPhoneHost } = await import('./hosts/createPhoneHost');
    return createPhoneHost();
  }
}

async function startDevEntry(): Promise<ReactElement> {
  const host = await createHost();
  const { startPreview } = await import('./panel/startPreview');
  return startPreview(host);
}

const preview = startDevEntry();

function LoadedPreview(): ReactElement {
  return use(preview);
}

registerRootComponent(() => (
  <Suspense>
    <LoadedPreview />
  </Suspense>
));
