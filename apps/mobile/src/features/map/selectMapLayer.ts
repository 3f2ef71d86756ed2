import type { MapLayer } from '../../storage/Settings';

export interface LayerConditions {
  /** The layer that is shown while the phone is online. */
  onlineLayer: MapLayer;
  isGridPreferred: boolean;
  isOnline: boolean;
  /** The Topo layer can draw the center of the map from a downloaded region. */
  isDownloaded: boolean;
  /** The renderer of `onlineLayer` may still have the tiles of this area. */
  mayBeCached: boolean;
}

export interface LayerSelection {
  layer: MapLayer;
  /** Neither a tile server nor a downloaded region is available. */
  isOffline: boolean;
}

export function selectMapLayer(conditions: LayerConditions): LayerSelection {
  const { onlineLayer, isGridPreferred, isOnline, isDownloaded, mayBeCached } = conditions;
  if (isGridPreferred) return { layer: 'grid', isOffline: !isOnline && !isDownloaded };
  if (isOnline && onlineLayer !== 'grid') return { layer: onlineLayer, isOffline: false };
  if (isDownloaded) return { layer: 'topo', isOffline: false };
  return { layer: mayBeCached ? onlineLayer : 'grid', isOffline: true };
}
