import type { MapLayer } from '../../storage/Settings';
import type { FileCoverage } from '../offline-maps/tiles/findFileCoverage';

/** Below this zoom the view is wider than a typical region, so the servers show more of it. */
const MIN_ZOOM_TO_PREFER_FILES = 11;

interface LayerConditions {
  /** The layer that is shown while tiles load. */
  onlineLayer: MapLayer;
  isGridPreferred: boolean;
  canLoadTiles: boolean;
  zoom: number;
  fileCoverage: FileCoverage | null;
  /** The renderer of `onlineLayer` may still have the tiles of this area. */
  mayBeCached: boolean;
}

export interface LayerSelection {
  layer: MapLayer;
  /** The Topo layer reads the downloaded files instead of the servers. */
  usesFiles: boolean;
  /** Neither a tile server nor a downloaded region is available. */
  isOffline: boolean;
}

export function selectMapLayer(conditions: LayerConditions): LayerSelection {
  const { onlineLayer, isGridPreferred, canLoadTiles, zoom, fileCoverage, mayBeCached } =
    conditions;
  const isDownloaded = fileCoverage?.isComplete ?? false;

  if (isGridPreferred) {
    return { layer: 'grid', usesFiles: false, isOffline: !canLoadTiles && !isDownloaded };
  }
  if (canLoadTiles && onlineLayer !== 'grid') {
    const usesFiles = onlineLayer === 'topo' && isDownloaded && zoom >= MIN_ZOOM_TO_PREFER_FILES;
    return { layer: onlineLayer, usesFiles, isOffline: false };
  }
  if (isDownloaded) return { layer: 'topo', usesFiles: true, isOffline: false };
  if (mayBeCached) return { layer: onlineLayer, usesFiles: false, isOffline: true };
  if (fileCoverage) return { layer: 'topo', usesFiles: true, isOffline: true };
  return { layer: 'grid', usesFiles: false, isOffline: true };
}
