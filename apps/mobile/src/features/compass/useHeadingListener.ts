import { useEffect, useEffectEvent } from 'react';

import type { HeadingListener } from '../../platform/heading/HeadingSource';
import { useServices } from '../../ServicesContext';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible';

/** Calls `listener` with every heading sample while the calling screen is visible. */
export function useHeadingListener(listener: HeadingListener): void {
  const { access, platform } = useServices();
  const isVisible = useIsScreenVisible();
  const onHeading = useEffectEvent(listener);
  // True north needs this permission, so a change restarts the sensors.
  const locationPermission = access.status?.locationPermission;

  useEffect(() => {
    if (!isVisible) return undefined;
    return platform.headingSource.addListener((heading) => onHeading(heading));
  }, [isVisible, locationPermission, platform]);
}
