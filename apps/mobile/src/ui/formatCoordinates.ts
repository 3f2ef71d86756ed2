import type { Position } from '@hiking/tracker';

function formatDegrees(angleDeg: number, positiveSuffix: string, negativeSuffix: string): string {
  const digits = Math.abs(angleDeg).toFixed(5);
  const isNegative = angleDeg < 0 && Number(digits) > 0;
  return `${digits}° ${isNegative ? negativeSuffix : positiveSuffix}`;
}

export function formatLatitude(lat: number): string {
  return formatDegrees(lat, 'N', 'S');
}

export function formatLongitude(lon: number): string {
  return formatDegrees(lon, 'E', 'W');
}

/** `47.26921° N, 11.40410° E` in every locale, so that other apps can parse it. */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${formatLatitude(lat)}, ${formatLongitude(lon)}`;
}
