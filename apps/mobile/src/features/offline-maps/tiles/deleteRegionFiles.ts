import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { listRegionTiles } from './listRegionTiles';
import { TILE_KINDS } from './MapResource';
import type { TileDirectory } from './TileDirectory';

/** Deletes the files of the region `bounds` that no region in `retainedBounds` needs. */
export function* deleteRegionFiles(
  directory: TileDirectory,
  bounds: GeoBounds,
  retainedBounds: readonly GeoBounds[],
): InterruptibleTask {
  for (const kind of TILE_KINDS) {
    for (const tile of listRegionTiles(kind, bounds, retainedBounds)) {
      directory.deleteResource(tile);
      yield;
    }
  }
  if (retainedBounds.length === 0) directory.deleteAllResources();
}
