import { formatDuration } from '../../../ui/formatTime';
import type { UnitFormatter } from '../../../ui/UnitFormatter';
import type { PressureTrend } from './computePressureTrend';
import type { StormWarning } from './StormAlertState';

const HPA_PER_INCH_OF_MERCURY = 33.8639;
/** The daily atmospheric tide changes the pressure at up to about this rate. */
const MAX_STEADY_RATE_HPA_PER_HOUR = 0.5;

export const STORM_WARNING_TITLE = 'Storm warning';

function formatPressureChange(
  changeHPa: number,
  durationMs: number,
  formatter: UnitFormatter,
): string {
  const magnitudeHPa = Math.abs(changeHPa);
  const change =
    formatter.units === 'metric'
      ? `${formatter.formatNumber(magnitudeHPa, 1)} hPa`
      : `${formatter.formatNumber(magnitudeHPa / HPA_PER_INCH_OF_MERCURY, 2)} inHg`;
  return `${change} in ${formatDuration(durationMs)}`;
}

export function describeStormWarning(
  { fallHPa, durationMs }: StormWarning,
  formatter: UnitFormatter,
): string {
  return `Pressure fell ${formatPressureChange(fallHPa, durationMs, formatter)}. The weather may turn soon.`;
}

export function describePressureTrend(
  trend: PressureTrend | null,
  formatter: UnitFormatter,
): string {
  if (!trend) return 'Pressure trend: too little data';
  const { rateHPaPerHour, changeHPa, durationMs } = trend;
  if (Math.abs(rateHPaPerHour) <= MAX_STEADY_RATE_HPA_PER_HOUR) return 'Pressure steady';
  return `Pressure ${changeHPa > 0 ? 'up' : 'down'} ${formatPressureChange(changeHPa, durationMs, formatter)}`;
}
