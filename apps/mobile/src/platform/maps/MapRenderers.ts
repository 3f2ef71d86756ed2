import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType } from 'react';

import type { TrackMapProps } from './TrackMapProps';

export interface StandardMapProps extends TrackMapProps {
  isDark: boolean;
}

export interface StyledMapProps extends TrackMapProps {
  mapStyle: StyleSpecification;
}

/** The platform's tile renderers. A layer whose renderer is null is not offered. */
export interface MapRenderers {
  /** Apple MapKit. */
  StandardMap: ComponentType<StandardMapProps> | null;
  /** MapLibre, which draws the Topo layer. */
  StyledMap: ComponentType<StyledMapProps> | null;
}
