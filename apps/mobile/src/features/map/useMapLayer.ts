import type { Position } from '@hiking/tracker';
import { useState } from 'react';

import type { MapCamera } from '../../platform/maps/TrackMapProps';
import { useServices } from '../../ServicesContext';
import { computeCenterDistancePt } from './geometry/camera';
import { selectMapLayer, type LayerSelection } from './selectMapLayer';
import { useAvailableLayers } from './useAvailableLayers';

/** About two screens. Farther from the last loaded view, cached tiles are unlikely. */
const CACHED_AREA_RADIUS_PT = 1500;

interface MapLayerState extends LayerSelection {
  /** Switches between the grid and the renderer's cache. Null when no renderer has a cache. */
  toggleCachedMap: (() => void) | null;
}

/** No renderer reports a failed tile, so the layer follows from connectivity and the regions. */
export function useMapLayer(camera: MapCamera): MapLayerState {
  const { center } = camera;
  const { offlineMaps, platform, settings } = useServices();
  const { isOnline } = platform.deviceState;
  const { onlineLayer } = useAvailableLayers();

  const [wasOnline, setWasOnline] = useState(isOnline);
  const [cachedCenter, setCachedCenter] = useState<Position | null>(null);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    setCachedCenter(isOnline ? null : center);
  }
  const mayBeCached =
    cachedCenter !== null && computeCenterDistancePt(camera, cachedCenter) < CACHED_AREA_RADIUS_PT;

  const selection = selectMapLayer({
    onlineLayer,
    isGridPreferred: settings.values.mapLayer === 'grid',
    isOnline,
    isDownloaded:
      platform.mapRenderers.StyledMap !== null && offlineMaps.isPositionDownloaded(center),
    mayBeCached,
  });
  const toggleCachedMap = (): void => setCachedCenter(mayBeCached ? null : center);
  return { ...selection, toggleCachedMap: onlineLayer === 'grid' ? null : toggleCachedMap };
}
