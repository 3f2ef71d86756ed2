import { useServices } from '../../ServicesContext';
import type { MapLayer } from '../../storage/Settings';

interface AvailableLayers {
  /** The layers that the user can choose from. The first one is the default. */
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
  return { layers, onlineLayer: layers.find((layer) => layer === mapLayer) ?? layers[0] ?? 'grid' };
}
