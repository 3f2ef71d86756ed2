import { normalizeLongitude, type Position } from '@hiking/tracker';
import type { Camera, LatLng, Region } from 'react-native-maps';

import { getMetersPerPt, getWorldSizePt, RADIANS_PER_DEGREE } from '../mercator';
import type { MapCamera, MapSize } from '../TrackMapProps';

/**
 * MapKit has no zoom level. A region defines the scale exactly, but only for a north-up map. A
 * rotated map needs a camera altitude, which depends on this undocumented vertical field of view.
 */
const FIELD_OF_VIEW_DEG = 30;

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: normalizeLongitude(lon) };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

export function convertToRegion({ center, zoom }: MapCamera, size: MapSize): Region {
  const degreesPerPt = 360 / getWorldSizePt(zoom);
  const visibleLatitudeDelta =
    size.height * degreesPerPt * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    ...convertToLatLng(center),
    // MapKit fits the larger span. Halving this approximate one lets the exact one set the scale.
    latitudeDelta: visibleLatitudeDelta / 2,
    longitudeDelta: size.width * degreesPerPt,
  };
}

export function convertFromRegion(region: Region, size: MapSize): MapCamera {
  const worldSizePt = (size.width * 360) / region.longitudeDelta;
  const zoom = Math.log2(worldSizePt / getWorldSizePt(0));
  return { center: convertFromLatLng(region), zoom, bearingDeg: 0 };
}

function computeAltitudeM(lat: number, zoom: number, size: MapSize): number {
  const halfHeightM = (size.height / 2) * getMetersPerPt(lat, zoom);
  return halfHeightM / Math.tan((FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
}

export function convertToMapKitCamera(
  { center, zoom, bearingDeg }: MapCamera,
  size: MapSize,
): Camera {
  return {
    center: convertToLatLng(center),
    altitude: computeAltitudeM(center.lat, zoom, size),
    heading: bearingDeg,
    pitch: 0,
  };
}

export function convertFromMapKitCamera(
  { center, altitude, heading }: Camera,
  size: MapSize,
): MapCamera {
  if (!altitude) throw new RangeError(`altitude must be positive, got ${altitude}`);
  const zoom = Math.log2(computeAltitudeM(center.latitude, 0, size) / altitude);
  return { center: convertFromLatLng(center), zoom, bearingDeg: heading };
}
