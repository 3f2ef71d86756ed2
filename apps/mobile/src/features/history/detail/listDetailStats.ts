import type { Footprint } from '../../../storage/Footprint';
import { formatDuration } from '../../../ui/formatTime';
import type { Stat } from '../../../ui/StatGrid';
import { NO_VALUE, type UnitFormatter } from '../../../ui/UnitFormatter';
import { listSummaryStats } from '../listSummaryStats';

export function listDetailStats(footprint: Footprint, formatter: UnitFormatter): Stat[] {
  const { descentM, distanceM, floorsClimbed, movingTimeMs, pointCount, usedBarometer } = footprint;
  const speedMps = movingTimeMs > 0 ? distanceM / (movingTimeMs / 1000) : null;
  return [
    ...listSummaryStats(footprint, formatter),
    { label: 'Descent', value: formatter.formatAltitude(descentM) },
    { label: 'Moving time', value: formatDuration(movingTimeMs) },
    { label: 'Pace', value: formatter.formatPace(distanceM, movingTimeMs) },
    { label: 'Average speed', value: formatter.formatSpeed(speedMps) },
    {
      label: 'Floors climbed',
      value: usedBarometer ? formatter.formatNumber(floorsClimbed) : NO_VALUE,
    },
    { label: 'Points', value: formatter.formatNumber(pointCount) },
  ];
}
