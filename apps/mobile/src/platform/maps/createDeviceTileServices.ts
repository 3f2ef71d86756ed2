import { OfflineManager } from '@maplibre/maplibre-react-native';
import { fetch } from 'expo/fetch';

import { decodeImage } from './decodeImage';
import type { TileServices } from './TileServices';

export function createDeviceTileServices(): TileServices {
  return {
    // An answer from the HTTP cache would hide a dead connection, or repeat an invalid body.
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, 'Cache-Control': 'no-cache, no-store' } }),
    decodeImage,
    clearRendererCache: () => OfflineManager.resetDatabase(),
  };
}
