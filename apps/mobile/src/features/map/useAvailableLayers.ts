import { useServices } from '../../ServicesContext';
import type { MapLayer } from '../../storage/Settings';

interface AvailableLayers {
  /** The layers that the user can choose from. */
  layers: MapLayer[];
  /** The user's choice if it is available, or else the default. */
  onlineLayer: MapLayer;
}

export function useAvailableLayers(): AvailableLayers {
  const { offlineMaps, platform, settings } = useServices();
  const { StandardMap, StyledMap } = platform.mapRenderers;
  const { mapLayer, theme } = settings.values;

  const layers: MapLayer[] = [];
  // MapKit cannot be drawn in red only.
  if (StandardMap && theme !== 'night') layers.push('standard');
  if (StyledMap && offlineMaps.hasTileServer) layers.push('topo');
  layers.push('grid');

  // Topo becomes the default with the first download, because only it can draw the files.
  const preferredLayer =
    mapLayer ?? (offlineMaps.readyRegionBounds.length > 0 ? 'topo' : 'standard');
  return {
    layers,
    onlineLayer: layers.find((layer) => layer === preferredLayer) ?? layers[0] ?? 'grid',
  };
}
