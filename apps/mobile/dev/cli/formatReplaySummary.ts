import { Duration } from 'luxon';

import type { Footprint } from '../../src/storage/Footprint';

function formatFootprint(footprint: Footprint): string {
  const rows = {
    distance: `${Math.round(footprint.distanceM)} m`,
    ascent: `${Math.round(footprint.ascentM)} m`,
    descent: `${Math.round(footprint.descentM)} m`,
    peak: `${Math.round(footprint.peakM)} m`,
    duration: Duration.fromMillis(footprint.endedAt - footprint.startedAt).toFormat('h:mm:ss'),
    moving: Duration.fromMillis(footprint.movingTimeMs).toFormat('h:mm:ss'),
    points: footprint.pointCount,
    segments: footprint.segmentCount,
  };
  const lines = Object.entries(rows).map(([label, value]) => `    ${label.padEnd(10)}${value}`);
  return [`  Footprint ${footprint.date}`, ...lines].join('\n');
}

export function formatReplaySummary(file: string, footprints: readonly Footprint[]): string {
  const sections = footprints.length > 0 ? footprints.map(formatFootprint) : ['  No footprints'];
  return [file, ...sections].join('\n');
}
