import type { TileServices } from '../../src/platform/maps/TileServices';

/** Uses the real `fetch`. Without `decodeImage`, every elevation tile counts as invalid. */
export function createFakeTileServices(
  decodeImage: TileServices['decodeImage'] = () => null,
): TileServices {
  return {
    fetch: (url, init) => fetch(url, init),
    decodeImage,
    clearRendererCache: () => Promise.resolve(),
  };
}
