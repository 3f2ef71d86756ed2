import type { Position } from '@hiking/tracker';
import { useState } from 'react';

import type { MapCamera, MapSize } from '../../platform/maps/TrackMapProps';
import { useServices } from '../../ServicesContext';
import { findFileCoverage, type FileCoverage } from '../offline-maps/tiles/findFileCoverage';
import { computeCenterDistancePt } from './geometry/camera';
import { getVisibleBounds } from './geometry/cameraBounds';
import { selectMapLayer, type LayerSelection } from './selectMapLayer';
import { useAvailableLayers } from './useAvailableLayers';
import { useIsTileServerReachable } from './useIsTileServerReachable';

/** About two screens. Farther from the last loaded view, cached tiles are unlikely. */
const CACHED_AREA_RADIUS_PT = 1500;

interface MapLayerState extends LayerSelection {
  fileCoverage: FileCoverage | null;
  /** Switches to the renderer's cache and back. Null when no renderer has a cache. */
  offlineAction: { label: string; onPress: () => void } | null;
}

/** No renderer reports a failed tile, so the layer follows from connectivity and the regions. */
export function useMapLayer(camera: MapCamera, size: MapSize): MapLayerState {
  const { center, zoom } = camera;
  const { offlineMaps, platform, settings } = useServices();
  const { isOnline } = platform.deviceState;
  const { onlineLayer } = useAvailableLayers();
  const visibleBounds = getVisibleBounds(camera, size);
  const fileCoverage = findFileCoverage(offlineMaps.readyRegionBounds, camera, visibleBounds);

  // A loaded map stays when the connection drops, unless files can draw the view.
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [cachedCenter, setCachedCenter] = useState<Position | null>(null);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    setCachedCenter(isOnline || fileCoverage ? null : center);
  }
  const mayBeCached =
    cachedCenter !== null && computeCenterDistancePt(camera, cachedCenter) < CACHED_AREA_RADIUS_PT;

  const isGridPreferred = settings.values.mapLayer === 'grid';
  const conditions = { onlineLayer, isGridPreferred, zoom, fileCoverage, mayBeCached };
  const onlineSelection = selectMapLayer({ ...conditions, canLoadTiles: true });
  const needsServer = onlineSelection.layer !== 'grid' && !onlineSelection.usesFiles;
  const isReachable = useIsTileServerReachable(isOnline && needsServer && fileCoverage !== null);

  const fallbackLabel = fileCoverage ? 'Show downloaded map' : 'Show grid';
  const offlineAction = {
    label: mayBeCached ? fallbackLabel : 'Try cached map',
    onPress: () => setCachedCenter(mayBeCached ? null : center),
  };
  return {
    ...selectMapLayer({ ...conditions, canLoadTiles: isOnline && isReachable }),
    fileCoverage,
    offlineAction: onlineLayer === 'grid' ? null : offlineAction,
  };
}
