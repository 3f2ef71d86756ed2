import { useEffect } from 'react';

import { useServices } from '../../ServicesContext';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible';

const CHECK_INTERVAL_MS = 30_000;

/** Checks the tile server while the screen is visible. Returns true unless `shouldCheck` is set. */
export function useIsTileServerReachable(shouldCheck: boolean): boolean {
  const { serverProbe } = useServices().offlineMaps;
  const isChecking = useIsScreenVisible() && shouldCheck;

  useEffect(() => {
    if (!isChecking) return undefined;
    void serverProbe.checkReachability();
    const interval = setInterval(() => void serverProbe.checkReachability(), CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isChecking, serverProbe]);

  return !shouldCheck || serverProbe.isReachable;
}
