import { ZERO_TOTALS } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { formatFloor } from '../../ui/formatFloor';
import { formatDuration } from '../../ui/formatTime';
import { StatGrid } from '../../ui/StatGrid';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';

export const TodayStats = observer(function TodayStats(): ReactElement {
  const { settings, tracking } = useServices();
  const { formatter } = settings;
  const footprint = useObservedWhileVisible(() => tracking.todayTotals);
  const { ascentM, distanceM, movingTimeMs } = footprint ?? ZERO_TOTALS;
  const { floor, indoorClimbM } = useObservedWhileVisible(() => tracking.snapshot);
  const indoorStats = [
    { label: 'Floor', value: formatFloor(floor) },
    { label: 'Vertical climb', value: formatter.formatAltitudeChange(indoorClimbM) },
  ];
  return (
    <StatGrid
      stats={[
        ...(floor === null ? [] : indoorStats),
        { label: 'Ascent', value: formatter.formatAltitude(ascentM) },
        { label: 'Distance', value: formatter.formatDistance(distanceM) },
        { label: 'Peak', value: formatter.formatAltitude(footprint?.peakM ?? null) },
        { label: 'Moving time', value: formatDuration(movingTimeMs) },
      ]}
    />
  );
});
