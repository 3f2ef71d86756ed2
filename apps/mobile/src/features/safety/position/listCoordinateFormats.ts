import { normalizeLongitude, type Position } from '@hiking/tracker';
import { Dms, LatLon } from 'geodesy/mgrs';

import { formatLatitude, formatLongitude } from '../../../ui/formatCoordinates';

/** UTM ends at 80° S and 84° N, and geodesy rejects some positions just inside those limits. */
const MIN_UTM_LAT = -79.9;
const MAX_UTM_LAT = 83.9;

export interface CoordinateFormat {
  name: string;
  /** The pieces that are read out one after the other. */
  parts: string[];
  /** One line for copying. */
  text: string;
}

function createFormat(name: string, parts: string[], separator: string): CoordinateFormat {
  return { name, parts, text: parts.join(separator) };
}

/** Replaces typographic characters, which the search fields of other apps reject. */
function simplifyDms(dms: string): string {
  return dms
    .replace(/^0+(?=\d)/, '')
    .replace(/\s/g, ' ')
    .replace('′', "'")
    .replace('″', '"');
}

function listGridFormats({ lat, lon }: Position): CoordinateFormat[] {
  if (lat < MIN_UTM_LAT || lat > MAX_UTM_LAT) return [];
  const utm = new LatLon(lat, normalizeLongitude(lon)).toUtm();
  const mgrs = utm.toMgrs();
  // A grid reference names the square that contains the position, so it is truncated.
  const utmParts = [
    `${utm.zone}${mgrs.band}`,
    `${Math.floor(utm.easting)}E`,
    `${Math.floor(utm.northing)}N`,
  ];
  return [
    createFormat('UTM', utmParts, ' '),
    createFormat('MGRS', mgrs.toString().split(' '), ' '),
  ];
}

/** All formats use the WGS 84 datum. Decimal degrees come first. */
export function listCoordinateFormats(position: Position): CoordinateFormat[] {
  const { lat, lon } = position;
  const dmsParts = [Dms.toLat(lat, 'dms', 1), Dms.toLon(lon, 'dms', 1)].map(simplifyDms);
  return [
    createFormat('Decimal degrees', [formatLatitude(lat), formatLongitude(lon)], ', '),
    createFormat('Degrees, minutes, seconds', dmsParts, ', '),
    ...listGridFormats(position),
  ];
}
