import type { Fix } from '@hiking/tracker';

import { useServices } from '../../../ServicesContext';
import { useObservedWhileVisible } from '../../../ui/useObservedWhileVisible';
import { useLivePosition } from '../../tracking/useLivePosition';

export const STALE_FIX_AGE_MS = 60_000;

export interface DisplayedFix extends Fix {
  ageMs: number;
  isStale: boolean;
}

/** Keeps location on while the calling screen is visible. The caller must be an observer. */
export function useDisplayedFix(): DisplayedFix | null {
  const { time, tracking } = useServices();
  useLivePosition();
  return useObservedWhileVisible(() => {
    if (!tracking.lastFix) return null;
    const ageMs = Math.max(0, time.nowMs - tracking.lastFix.t);
    return { ...tracking.lastFix, ageMs, isStale: ageMs >= STALE_FIX_AGE_MS };
  });
}
