import { ZERO_TOTALS } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { formatDuration } from '../../ui/formatTime';
import { StatGrid } from '../../ui/StatGrid';
import { StatRow } from '../../ui/StatRow';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';

export const TodayStats = observer(function TodayStats({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { settings, tracking } = useServices();
  const { formatter } = settings;
  const footprint = useObservedWhileVisible(() => tracking.todayTotals);
  const { ascentM, distanceM, movingTimeMs } = footprint ?? ZERO_TOTALS;
  const stats = [
    { label: 'Ascent', value: formatter.formatAltitude(ascentM) },
    { label: 'Distance', value: formatter.formatDistance(distanceM) },
    { label: 'Peak', value: formatter.formatAltitude(footprint?.peakM ?? null) },
    { label: 'Moving time', value: formatDuration(movingTimeMs) },
  ];
  return isCompact ? <StatRow stats={stats} /> : <StatGrid stats={stats} />;
});
