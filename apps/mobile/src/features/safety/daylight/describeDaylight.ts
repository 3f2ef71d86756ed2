import { formatClockTime, formatDuration } from '../../../ui/formatTime';
import type { Daylight } from './computeDaylight';

const MS_PER_MINUTE = 60_000;

export function describeDaylight(
  daylight: Daylight,
  nowMs: number,
  utcOffsetMin: number,
  locale: string,
): string {
  switch (daylight.phase) {
    case 'polarDay':
      return 'Midnight sun: no sunset today';
    case 'polarNight':
      return 'Polar night: no sunrise today';
    default: {
      const clockTime = formatClockTime(daylight.endsAt, utcOffsetMin, locale);
      const remainingTime = formatDuration(Math.max(MS_PER_MINUTE, daylight.endsAt - nowMs));
      return `${daylight.phase === 'day' ? 'Sunset' : 'Sunrise'} in ${remainingTime} · ${clockTime}`;
    }
  }
}
