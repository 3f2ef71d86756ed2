import type { RecordedFootprint } from '@hiking/tracker';

import { formatDuration } from '../../ui/formatTime';
import type { IconName } from '../../ui/Icon';
import type { Stat } from '../../ui/StatGrid';
import type { UnitFormatter } from '../../ui/UnitFormatter';

export interface SummaryStat extends Stat {
  icon: IconName;
}

/** The four figures that describe a footprint or a walk. */
export function listSummaryStats(
  summary: Pick<RecordedFootprint, 'distanceM' | 'ascentM' | 'peakM' | 'startedAt' | 'endedAt'>,
  formatter: UnitFormatter,
): [distance: SummaryStat, ...others: SummaryStat[]] {
  const durationMs = summary.endedAt - summary.startedAt;
  return [
    { label: 'Distance', icon: 'walk', value: formatter.formatDistance(summary.distanceM) },
    { label: 'Ascent', icon: 'arrow-up', value: formatter.formatAltitude(summary.ascentM) },
    { label: 'Peak', icon: 'triangle-outline', value: formatter.formatAltitude(summary.peakM) },
    { label: 'Duration', icon: 'time-outline', value: formatDuration(durationMs) },
  ];
}
