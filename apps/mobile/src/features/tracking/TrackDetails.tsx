import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { CoreServices } from '../../CoreServices';
import { useServices } from '../../ServicesContext';
import { formatAge, formatClockTime } from '../../ui/formatTime';
import { IconCaption } from '../../ui/IconCaption';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { STALE_FIX_AGE_MS } from '../safety/position/useDisplayedFix';

function describeLastFix({ settings, time, tracking }: CoreServices): string {
  const fix = tracking.lastFix;
  if (!fix) return 'No GPS fix yet';
  const clockTime = formatClockTime(fix.t, time.utcOffsetMin, settings.formatter.locale);
  const ageMs = time.nowMs - fix.t;
  return ageMs < STALE_FIX_AGE_MS
    ? `Last fix ${clockTime}`
    : `Last fix ${clockTime} (${formatAge(ageMs)})`;
}

export const TrackDetails = observer(function TrackDetails(): ReactElement {
  const services = useServices();
  const pointCount = useObservedWhileVisible(() => services.tracking.todayTotals?.pointCount ?? 0);
  const lastFixText = useObservedWhileVisible(() => describeLastFix(services));
  const pointCountText = services.settings.formatter.formatCount(pointCount, 'point');
  return <IconCaption icon="footsteps-outline" text={`${pointCountText} · ${lastFixText}`} />;
});
