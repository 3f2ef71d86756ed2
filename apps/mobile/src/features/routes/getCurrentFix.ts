import type { Fix } from '@hiking/tracker';

import type { CoreServices } from '../../CoreServices';

const MAX_FIX_AGE_MS = 30_000;

/** Returns the last fix, unless it is too old to stand for the hiker's position. */
export function getCurrentFix({
  time,
  tracking,
}: Pick<CoreServices, 'time' | 'tracking'>): Fix | null {
  const fix = tracking.lastFix;
  return fix && time.nowMs - fix.receivedAt < MAX_FIX_AGE_MS ? fix : null;
}
