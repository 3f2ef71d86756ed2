import { computeDistanceM } from '@hiking/tracker';

import type { CoreServices } from '../../CoreServices';
import { listRecordedWalks, type RecordedWalk } from './listRecordedWalks';

/** A walk continues across midnight when the new footprint starts within these limits. */
const MAX_MIDNIGHT_GAP_MS = 2 * 60 * 60_000;
const MAX_MIDNIGHT_GAP_M = 200;

/** Returns the current walk, preceded by its part before midnight if it has one. */
export function findBacktrackWalks({
  footprints,
  time,
}: Pick<CoreServices, 'footprints' | 'time'>): RecordedWalk[] {
  const [latest, previous] = footprints.listFootprints(2);
  if (!latest) return [];
  const hasEndedRecently = time.minuteStartMs - latest.endedAt <= MAX_MIDNIGHT_GAP_MS;
  if (latest.date !== time.todayDate && !hasEndedRecently) return [];

  const walks = listRecordedWalks(footprints, latest);
  const walk = walks.at(-1);
  if (!walk) return [];
  if (walks.length > 1 || !previous) return [walk];
  const earlierWalk = listRecordedWalks(footprints, previous).at(-1);
  return earlierWalk && areConnected(earlierWalk, walk) ? [earlierWalk, walk] : [walk];
}

function areConnected(earlier: RecordedWalk, later: RecordedWalk): boolean {
  const end = earlier.segments.at(-1)?.at(-1);
  const start = later.segments[0]?.[0];
  if (!end || !start || later.startedAt - earlier.endedAt > MAX_MIDNIGHT_GAP_MS) return false;
  return computeDistanceM(end, start) <= MAX_MIDNIGHT_GAP_M;
}
