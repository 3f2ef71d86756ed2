import { decodeImage } from '../../src/platform/maps/decodeImage';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createFakeTileServices } from '../fakes/createFakeTileServices';
import { createSqlJsDatabase } from '../fakes/createSqlJsDatabase';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserSharing } from './createBrowserSharing';
import { createMapLibreGlMap } from './createMapLibreGlMap';
import type { DevHost } from './DevHost';
import { loadSqlJs } from './loadWebAssembly';

export async function createBrowserHost(): Promise<DevHost> {
  const { Database } = await loadSqlJs();
  return {
    launchParameters: Object.fromEntries(new URLSearchParams(location.search)),
    createPlatform: (): PlatformServices => {
      const platform = createFakePlatform(createSqlJsDatabase(new Database()));
      return {
        ...platform,
        sharing: createBrowserSharing(platform.fileSystem),
        filePicker: createBrowserFilePicker(platform.fileSystem),
        tiles: createFakeTileServices(decodeImage),
        mapRenderers: { StandardMap: null, StyledMap: createMapLibreGlMap(platform.fileSystem) },
      };
    },
  };
}
