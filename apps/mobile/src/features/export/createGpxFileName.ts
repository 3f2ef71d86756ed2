import type { Footprint } from '../../storage/Footprint';

/** `footprint-2026-06-15.gpx`, or `footprint-2026-06-15-to-2026-06-19.gpx` for several days. */
export function createGpxFileName(footprints: readonly Pick<Footprint, 'date'>[]): string {
  const dates = footprints.map(({ date }) => date).sort();
  const dateRange = dates.length > 1 ? `${dates[0]}-to-${dates.at(-1)}` : dates[0];
  return `footprint-${dateRange}.gpx`;
}
