import { GpxReadError } from './GpxReadError';

const MAX_COORDINATE_DEG = { lat: 90, lon: 180 };
const MAX_QUOTED_VALUE_LENGTH = 30;
const TIME_WITHOUT_ZONE = /T[\d:.]+$/;

/** Returns null for empty or non-numeric text, which devices write when they have no value. */
export function parseDecimal(text: string): number | null {
  const value = Number(text);
  return Number.isFinite(value) && text.trim() !== '' ? value : null;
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
