import type { AppServices } from '../../AppServices';
import { formatClockTime, formatDuration } from '../../ui/formatTime';
import type { Stat } from '../../ui/StatGrid';
import { NO_VALUE } from '../../ui/UnitFormatter';

/** A longer walk spans several days, so a time of day would mislead. */
const MAX_ARRIVAL_DELAY_MS = 16 * 60 * 60_000;

type Services = Pick<AppServices, 'navigation' | 'settings' | 'time'>;

/** The remaining distance and ascent of the followed route, and the arrival time. */
export function listNavigationStats(services: Services): Stat[] {
  const { guidance } = services.navigation;
  const { formatter } = services.settings;
  return [
    { label: 'To go', value: formatter.formatDistance(guidance?.remainingDistanceM ?? null) },
    { label: 'To climb', value: formatter.formatAltitude(guidance?.remainingAscentM ?? null) },
    getArrivalStat(services),
  ];
}

function getArrivalStat({ navigation, settings, time }: Services): Stat {
  const { arrivalTimeMs } = navigation;
  if (arrivalTimeMs === null) return { label: 'Arrival', value: NO_VALUE };
  const delayMs = arrivalTimeMs - time.nowMs;
  if (delayMs > MAX_ARRIVAL_DELAY_MS) return { label: 'To walk', value: formatDuration(delayMs) };
  const value = formatClockTime(arrivalTimeMs, time.utcOffsetMin, settings.formatter.locale);
  return { label: 'Arrival', value };
}
