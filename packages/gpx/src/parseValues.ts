import { GpxReadError } from './GpxReadError';

const MAX_COORDINATE_DEG = { lat: 90, lon: 180 };
/** Devices and terrain models write values such as -9999, -32768 and 1e25 for "unknown". */
const MIN_ALTITUDE_M = -1000;
const MAX_ALTITUDE_M = 20_000;
const MAX_QUOTED_VALUE_LENGTH = 30;
const TIME_WITHOUT_ZONE = /T[\d:.]+$/;

/** Returns null for empty or non-numeric text, which devices write when they have no value. */
function parseDecimal(text: string): number | null {
  const value = Number(text);
  return Number.isFinite(value) && text.trim() !== '' ? value : null;
}

/** Returns null unless `text` is a possible altitude in meters. */
export function parseAltitude(text: string): number | null {
  const altM = parseDecimal(text);
  return altM !== null && altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null;
}

export function parseCoordinate(attributes: Record<string, string>, name: 'lat' | 'lon'): number {
  const text = attributes[name] ?? '';
  const value = parseDecimal(text);
  const maxDeg = MAX_COORDINATE_DEG[name];
  if (value === null || Math.abs(value) > maxDeg) {
    const quotedValue = JSON.stringify(text.slice(0, MAX_QUOTED_VALUE_LENGTH));
    throw new GpxReadError(
      'invalidCoordinate',
      `${name} must be a decimal number in [-${maxDeg}, ${maxDeg}], got ${quotedValue}`,
    );
  }
  return value;
}

/** Returns Unix time in ms, or null for empty or invalid text. */
export function parseTime(text: string): number | null {
  // GPX times are UTC, but `Date.parse` reads a time without a zone as local time.
  const t = Date.parse(TIME_WITHOUT_ZONE.test(text) ? `${text}Z` : text);
  return Number.isNaN(t) ? null : t;
}
