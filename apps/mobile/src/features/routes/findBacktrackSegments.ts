import { computeDistanceM, groupSegments } from '@hiking/tracker';

import type { CoreServices } from '../../CoreServices';
import type { Footprint } from '../../storage/Footprint';
import type { RouteSegments } from '../../storage/Route';
import type { FootprintStore } from '../tracking/FootprintStore';
import { getWalkSegments } from './getWalkSegments';

/** A walk continues across midnight when the new footprint starts within these limits. */
const MAX_MIDNIGHT_GAP_MS = 2 * 60 * 60_000;
const MAX_MIDNIGHT_GAP_M = 200;

/** Returns the current walk in recorded order, including its part before midnight. */
export function findBacktrackSegments({
  footprints,
  time,
}: Pick<CoreServices, 'footprints' | 'time'>): RouteSegments {
  const [latest, previous] = footprints.listFootprints(2);
  if (!latest) return [];
  const hasEndedRecently = time.minuteStartMs - latest.endedAt <= MAX_MIDNIGHT_GAP_MS;
  if (latest.date !== time.todayDate && !hasEndedRecently) return [];

  const { segments, isFirstWalk } = readLastWalk(footprints, latest);
  if (!isFirstWalk || !previous || latest.startedAt - previous.endedAt > MAX_MIDNIGHT_GAP_MS) {
    return segments;
  }
  const earlierSegments = readLastWalk(footprints, previous).segments;
  return areConnected(earlierSegments, segments) ? [...earlierSegments, ...segments] : segments;
}

function readLastWalk(
  footprints: FootprintStore,
  footprint: Footprint,
): { segments: RouteSegments; isFirstWalk: boolean } {
  const points = footprints.getPoints(footprint.id);
  const walks = groupSegments(footprint, points);
  const walk = walks.at(-1);
  return { segments: walk ? getWalkSegments(points, walk) : [], isFirstWalk: walks.length === 1 };
}

function areConnected(earlierSegments: RouteSegments, laterSegments: RouteSegments): boolean {
  const end = earlierSegments.at(-1)?.at(-1);
  const start = laterSegments[0]?.[0];
  return !!end && !!start && computeDistanceM(end, start) <= MAX_MIDNIGHT_GAP_M;
}
