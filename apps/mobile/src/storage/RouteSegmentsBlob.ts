import type { RoutePoint, RouteSegments } from './Route';

const VALUES_PER_POINT = 3;

/**
 * Returns 64-bit floats: for each segment its point count, and then `lat`, `lon` and `altM` of each
 * point. An unknown altitude is NaN. As JSON, a large route would block the screen for seconds.
 */
export function encodeSegments(segments: RouteSegments): Uint8Array {
  const values = new Float64Array(
    segments.reduce((count, points) => count + 1 + points.length * VALUES_PER_POINT, 0),
  );
  let offset = 0;
  for (const points of segments) {
    values[offset++] = points.length;
    for (const { lat, lon, altM } of points) {
      values[offset++] = lat;
      values[offset++] = lon;
      values[offset++] = altM ?? NaN;
    }
  }
  return new Uint8Array(values.buffer);
}

export function decodeSegments(blob: Uint8Array): RouteSegments {
  const values = new Float64Array(copyToBuffer(blob));
  const segments: RoutePoint[][] = [];
  let offset = 0;
  const readValue = (): number => values[offset++] ?? NaN;

  function readPoint(): RoutePoint {
    const lat = readValue();
    const lon = readValue();
    const altM = readValue();
    return { lat, lon, altM: Number.isNaN(altM) ? null : altM };
  }

  while (offset < values.length) segments.push(Array.from({ length: readValue() }, readPoint));
  return segments;
}

/** A blob can be a view of a larger buffer, at an offset that a `Float64Array` does not accept. */
export function copyToBuffer(blob: Uint8Array): ArrayBuffer {
  return new Uint8Array(blob).buffer;
}
