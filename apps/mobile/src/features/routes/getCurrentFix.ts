import type { Fix } from '@hiking/tracker';

import type { CoreServices } from '../../CoreServices';

const MAX_FIX_AGE_MS = 30_000;
/** Less accurate fixes come from cell towers and Wi-Fi. */
export const MAX_H_ACC_M = 100;

/** Returns the last fix, unless it is too old or inaccurate to stand for the hiker's position. */
export function getCurrentFix({
  time,
  tracking,
}: Pick<CoreServices, 'time' | 'tracking'>): Fix | null {
  const fix = tracking.lastFix;
  if (!fix || fix.hAccM > MAX_H_ACC_M) return null;
  return time.nowMs - fix.receivedAt < MAX_FIX_AGE_MS ? fix : null;
}
