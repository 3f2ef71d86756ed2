import { groupSegments, type SegmentGroup } from '@hiking/tracker';

import type { Footprint } from '../../storage/Footprint';
import type { WalkReference } from '../../storage/NavigationRepository';
import type { RouteSegments } from '../../storage/Route';
import { splitSegments } from '../../storage/splitSegments';
import type { FootprintStore } from '../tracking/FootprintStore';

export interface RecordedWalk extends SegmentGroup, WalkReference {
  segments: RouteSegments;
}

/** Returns the walks of `footprint`, each with its points as a route. */
export function listRecordedWalks(
  footprints: FootprintStore,
  footprint: Footprint,
): RecordedWalk[] {
  const points = footprints.getPoints(footprint.id);
  return groupSegments(footprint, points).map((walk) => ({
    ...walk,
    footprintId: footprint.id,
    segments: splitSegments(points.slice(walk.firstPointIndex, walk.lastPointIndex + 1)),
  }));
}
