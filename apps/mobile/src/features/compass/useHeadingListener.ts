import { useEffect, useEffectEvent } from 'react';

import type { HeadingListener } from '../../platform/heading/HeadingSource';
import { useServices } from '../../ServicesContext';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible';
import { watchTrueHeading } from './watchTrueHeading';

/** Calls `listener` with every heading sample while the calling screen is visible. */
export function useHeadingListener(listener: HeadingListener): void {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const onHeading = useEffectEvent(listener);
  // The OS heading needs this permission, so a change restarts the sensors.
  const locationPermission = services.access.status?.locationPermission;

  useEffect(() => {
    if (!isVisible) return undefined;
    return watchTrueHeading(services, (heading) => onHeading(heading));
  }, [isVisible, locationPermission, services]);
}
