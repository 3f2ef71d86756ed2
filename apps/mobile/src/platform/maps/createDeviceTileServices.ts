import { OfflineManager } from '@maplibre/maplibre-react-native';
import { fetch } from 'expo/fetch';

import { decodeImage } from './decodeImage';
import type { TileServices } from './TileServices';

export function createDeviceTileServices(): TileServices {
  return { fetch, decodeImage, clearRendererCache: () => OfflineManager.resetDatabase() };
}
