import type { Href } from 'expo-router';

import type { GeoBounds } from '../../platform/maps/GeoBounds';

/** Links to the screen that estimates and downloads the map of `bounds`. */
export function getDownloadMapHref(bounds: GeoBounds, suggestedName?: string): Href {
  return { pathname: '/offline-maps/download', params: { ...bounds, name: suggestedName } };
}
