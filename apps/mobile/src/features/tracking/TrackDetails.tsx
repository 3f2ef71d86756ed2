import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { CoreServices } from '../../CoreServices';
import { useServices } from '../../ServicesContext';
import { formatAge, formatClockTime } from '../../ui/formatTime';
import { Text } from '../../ui/Text';

const STALE_FIX_AGE_MS = 60_000;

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
  const pointCount = services.tracking.todayTotals?.pointCount ?? 0;
  return (
    <Text variant="caption" color="secondaryText">
      {services.settings.formatter.formatCount(pointCount, 'point')} · {describeLastFix(services)}
    </Text>
  );
});
