import type { GpxDocument, GpxTrack } from '@hiking/gpx';

import type { Footprint } from '../../storage/Footprint';
import type { ExportPoint } from '../../storage/listExportPoints';
import { splitSegments } from '../../storage/splitSegments';

/**
 * Returns one track per footprint that has points, and one segment per `segmentIndex`.
 * `listPoints` runs while the document is written, so one footprint is in memory at a time.
 */
export function createGpxDocument(
  footprints: readonly Footprint[],
  listPoints: (footprint: Footprint) => readonly ExportPoint[],
): GpxDocument {
  function* generateTracks(): Generator<GpxTrack> {
    for (const footprint of footprints) {
      const name = footprint.name ?? `Footprint ${footprint.date}`;
      const segments = splitSegments(listPoints(footprint));
      if (segments.length > 0) yield { name, segments };
    }
  }

  return {
    tracks: { [Symbol.iterator]: generateTracks },
    usedBarometer: footprints.some((footprint) => footprint.usedBarometer),
  };
}
