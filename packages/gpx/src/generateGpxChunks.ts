import { escapeXmlText } from './escapeXmlText';
import type { GpxDocument, GpxPoint, GpxTrack } from './GpxDocument';

const CREATOR = 'Offline Hiking GPS Tracker';
const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
/** About 1 cm. */
const COORDINATE_DECIMALS = 7;
const ALTITUDE_DECIMALS = 1;
const CHUNK_LENGTH = 64 * 1024;

/**
 * Serializes `document` as GPX 1.1, to be stored as UTF-8. Memory use does not depend on the point
 * count, and no chunk ends inside a character.
 */
export function* generateGpxChunks(document: GpxDocument): Generator<string> {
  yield formatHeader(document.usedBarometer ?? false);
  for (const waypoint of document.waypoints ?? []) {
    const content = formatMeasurements(waypoint) + formatName(waypoint.name);
    yield `<wpt ${formatCoordinates(waypoint)}>${content}</wpt>\n`;
  }
  for (const track of document.tracks ?? []) {
    yield* generateTrackChunks(track);
  }
  yield '</gpx>\n';
}

/** Serializes `document` as one GPX 1.1 string. */
export function formatGpx(document: GpxDocument): string {
  return [...generateGpxChunks(document)].join('');
}

function formatHeader(usedBarometer: boolean): string {
  // Strava replaces the altitudes with its terrain model unless the creator has this suffix.
  const creator = usedBarometer ? `${CREATOR} with barometer` : CREATOR;
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    `<gpx version="1.1" creator="${creator}" xmlns="${GPX_NAMESPACE}"` +
    ' xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"' +
    ` xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">\n`
  );
}

function* generateTrackChunks(track: GpxTrack): Generator<string> {
  let chunk = `<trk>${formatName(track.name)}\n`;
  for (const segment of track.segments) {
    chunk += '<trkseg>\n';
    for (const point of segment) {
      chunk += `<trkpt ${formatCoordinates(point)}>${formatMeasurements(point)}</trkpt>\n`;
      if (chunk.length >= CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    chunk += '</trkseg>\n';
  }
  yield `${chunk}</trk>\n`;
}

/** `toFixed` ignores the locale and, unlike `toString`, uses no exponent for small values. */
function formatCoordinates({ lat, lon }: GpxPoint): string {
  const lonText = lon.toFixed(COORDINATE_DECIMALS);
  // The schema excludes longitude 180, which is the same meridian as -180.
  const lonSign = lonText.startsWith('180') ? '-' : '';
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lonSign}${lonText}"`;
}

/** The schema requires `ele` before `time`. */
function formatMeasurements({ altM, t }: GpxPoint): string {
  const altitude = altM === null ? '' : `<ele>${altM.toFixed(ALTITUDE_DECIMALS)}</ele>`;
  return t === null ? altitude : `${altitude}<time>${new Date(t).toISOString()}</time>`;
}

function formatName(name: string | null): string {
  return name === null ? '' : `<name>${escapeXmlText(name)}</name>`;
}
