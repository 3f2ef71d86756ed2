import { StandardMap } from './mapkit/StandardMap';
import { MapLibreMap } from './maplibre/MapLibreMap';
import type { MapRenderers } from './MapRenderers';

export function createDeviceMapRenderers(): MapRenderers {
  return { StandardMap, StyledMap: MapLibreMap };
}
